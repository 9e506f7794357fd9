import { makeAutoObservable, observableRef, runInAction } from 'mobx';
import { z } from 'zod';
import {
  connectSyncApi,
  type LinkedToken,
  type SyncServices,
} from '../../sync/SyncApi';
import { SyncRequest } from './SyncRequest';
import type { Services } from '../../services/Services';
import type { Unsubscribe } from '../../types/tasks';
import type { SnackbarStore } from '../SnackbarStore';
import type { SyncStore } from './SyncStore';
import type { SubscriptionStore } from '../subscription/SubscriptionStore';

export const CODE_LIFETIME_MS = 10 * 60 * 1000;
export const LINK_POLL_INTERVAL_MS = 3000;

const pairingCodeSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase())
  .regex(
    /^[0-9A-Z]{8}$/,
    'Enter the 8 letters and numbers from the other device.',
  );

interface Dependencies extends SyncServices, Pick<Services, 'appInfo'> {
  snackbarStore: SnackbarStore;
  subscriptionStore: SubscriptionStore;
  syncStore: SyncStore;
}

export interface ShownCode {
  code: string;
  /** By this device's clock, which may differ from the server's. */
  expiresAtMs: number;
}

/** Shows a pairing code, redeems one, and lists the linked devices. */
export class LinkDeviceStore {
  readonly listRequest = new SyncRequest();
  readonly codeRequest = new SyncRequest();
  readonly joinRequest = new SyncRequest();
  readonly unlinkRequest = new SyncRequest();
  /** `undefined` until the list has loaded. */
  tokens: LinkedToken[] | undefined = undefined;
  shownCode: ShownCode | null = null;
  hasCodeExpired = false;
  enteredCode = '';

  constructor(private readonly dependencies: Dependencies) {
    makeAutoObservable<this, 'dependencies'>(
      this,
      { dependencies: false, tokens: observableRef, shownCode: observableRef },
      { autoBind: true },
    );
  }

  /** Loads the list, and watches for the use or expiry of a shown code. */
  start(): Unsubscribe {
    void this.loadTokens();
    const interval = setInterval(this.checkShownCode, LINK_POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }

  async loadTokens(): Promise<void> {
    await this.listRequest.run(this.fetchTokens);
  }

  async createCode(): Promise<void> {
    await this.codeRequest.run(async () => {
      this.dependencies.subscriptionStore.assertAllowed('sync');
      const api = await connectSyncApi(this.dependencies);
      const expiresAtMs = Date.now() + CODE_LIFETIME_MS;
      const { code } = await api.createPairingCode(
        this.dependencies.appInfo.deviceLabel,
      );
      const tokens = await api.listLinkedTokens();
      runInAction(() => {
        this.tokens = tokens;
        this.shownCode = { code, expiresAtMs };
        this.hasCodeExpired = false;
      });
    });
  }

  setEnteredCode(text: string): void {
    this.enteredCode = text;
    this.joinRequest.setErrorMessage(undefined);
  }

  /** Returns whether the entered code has the right form. */
  validateEnteredCode(): boolean {
    const result = pairingCodeSchema.safeParse(this.enteredCode);
    this.joinRequest.setErrorMessage(result.error?.issues[0].message);
    return result.success;
  }

  async redeemEnteredCode(): Promise<void> {
    const { snackbarStore, syncStore } = this.dependencies;
    if (
      await this.joinRequest.run(() =>
        syncStore.joinSpace(pairingCodeSchema.parse(this.enteredCode)),
      )
    ) {
      runInAction(() => {
        this.enteredCode = '';
        this.shownCode = null;
      });
      snackbarStore.showMessage('Linked. Your records are on their way.');
      await this.loadTokens();
    }
  }

  /** Returns whether the device was unlinked. */
  unlink(tokenId: string): Promise<boolean> {
    return this.unlinkRequest.run(async () => {
      await (await connectSyncApi(this.dependencies)).unlinkToken(tokenId);
      runInAction(() => {
        this.tokens = this.tokens?.filter(({ id }) => id !== tokenId);
      });
    });
  }

  private checkShownCode(): void {
    if (this.shownCode && Date.now() >= this.shownCode.expiresAtMs) {
      this.shownCode = null;
      this.hasCodeExpired = true;
    } else if (this.shownCode && this.dependencies.syncStore.canPollServer) {
      void this.loadTokens();
    }
  }

  private async fetchTokens(): Promise<void> {
    const tokens = await (
      await connectSyncApi(this.dependencies)
    ).listLinkedTokens();
    runInAction(() => {
      const addedToken = tokens.find(
        (token) => !this.tokens?.some(({ id }) => id === token.id),
      );
      if (this.shownCode && addedToken) {
        this.shownCode = null;
        this.dependencies.snackbarStore.showMessage(
          `${addedToken.deviceLabel ?? 'The other device'} is linked.`,
        );
      }
      this.tokens = tokens;
    });
  }
}
