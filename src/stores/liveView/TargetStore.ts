import { EventEmitter } from 'eventemitter3';
import { makeAutoObservable } from 'mobx';
import pLimit from 'p-limit';
import { v4 as createUuid } from 'uuid';
import { LiveQuery } from '../queries/LiveQuery';
import { AutomaticChecks } from './AutomaticChecks';
import { readCheckCaptures, type CheckCaptures } from './readCheckCaptures';
import type { Database } from '../../database/Database';
import type { NewMedia } from '../../media/library/newFiles';
import type { Check, Profile, Side } from '../../types/records';
import type { PreferenceStore } from '../PreferenceStore';
import type { ProfileStore } from '../ProfileStore';

export type Destination = Pick<NewMedia, 'checkId' | 'newCheck' | 'side'>;

export interface InitialTarget {
  checkId?: string;
  side?: Side;
}

interface Dependencies {
  database: Database;
  preferenceStore: PreferenceStore;
  profileStore: ProfileStore;
}

/** The profile, Check and side that the next capture is filed under. */
export class TargetStore {
  readonly events = new EventEmitter<{ change: [] }>();
  readonly automaticChecks: AutomaticChecks;
  side: Side;
  private selectedCheckId: string | null;
  /** Orders captures, so that rapid ones create a single Check. */
  private readonly captureQueue = pLimit(1);
  private readonly query: LiveQuery<(CheckCaptures & { check: Check }) | null>;

  constructor(
    private readonly dependencies: Dependencies,
    { checkId, side }: InitialTarget,
  ) {
    const { database, preferenceStore } = dependencies;
    this.selectedCheckId = checkId ?? null;
    this.side = side ?? preferenceStore.values.defaultSide;
    this.automaticChecks = new AutomaticChecks(dependencies);
    this.query = new LiveQuery(database, async () => {
      const check = await this.findCheck(this.selectedCheckId, this.profileId);
      return (
        check && { check, ...(await readCheckCaptures(database, check.id)) }
      );
    });
    makeAutoObservable<this, 'dependencies' | 'captureQueue' | 'query'>(
      this,
      {
        dependencies: false,
        events: false,
        automaticChecks: false,
        captureQueue: false,
        query: false,
      },
      { autoBind: true },
    );
  }

  /** `null` when the next capture creates a Check; `undefined` while loading. */
  get check(): Check | null | undefined {
    return this.query.value && this.query.value.check;
  }

  get captures(): CheckCaptures {
    return this.query.value ?? { count: 0 };
  }

  get profile(): Profile | undefined {
    return this.dependencies.profileStore.findProfile(
      this.check?.profileId ?? this.profileId,
    );
  }

  selectSide(side: Side): void {
    if (side !== this.side) {
      this.side = side;
      this.saveDefaultSide();
      this.events.emit('change');
    }
  }

  /** Also selects the profile on Home, where its captures then appear. */
  selectProfile(profileId: string): void {
    if (profileId !== this.profile?.id) {
      this.changeCheck(profileId, null);
    }
  }

  selectCheck({ id, profileId }: Check): void {
    if (id !== this.check?.id) {
      this.changeCheck(profileId, id);
    }
  }

  /** The Check is created by the next capture. */
  selectNewCheck(): void {
    const profileId = this.profile?.id ?? this.profileId;
    void this.captureQueue(() => {
      this.automaticChecks.deleteEntry(profileId);
      this.query.reload();
    });
    this.changeCheck(profileId, null);
  }

  /** An automatic Check can expire without a database write. */
  refresh(): void {
    this.query.reload();
  }

  /** Runs `save` with the target as it is now, and returns the Check's id. */
  saveCapture(
    save: (destination: Destination) => Promise<unknown>,
  ): Promise<string> {
    const { selectedCheckId, profileId, side } = this;
    this.saveDefaultSide();
    return this.captureQueue(async () => {
      const check = await this.findCheck(selectedCheckId, profileId);
      if (check) {
        await save({ checkId: check.id, side });
        this.automaticChecks.recordCapture(check.id);
        return check.id;
      }
      const checkId = createUuid();
      await save({ checkId, newCheck: { profileId }, side });
      this.automaticChecks.saveEntry(profileId, checkId);
      this.query.reload();
      return checkId;
    });
  }

  private get profileId(): string {
    return this.dependencies.profileStore.selectedProfile?.id ?? '';
  }

  /** A chosen Check that has been deleted counts as no choice. */
  private async findCheck(
    selectedCheckId: string | null,
    profileId: string,
  ): Promise<Check | null> {
    const selectedCheck = selectedCheckId
      ? await this.dependencies.database.checks.get(selectedCheckId)
      : null;
    return selectedCheck ?? this.automaticChecks.findReusable(profileId);
  }

  private changeCheck(profileId: string, checkId: string | null): void {
    this.dependencies.profileStore.selectProfile(profileId);
    this.selectedCheckId = checkId;
    this.query.reload();
    this.events.emit('change');
  }

  private saveDefaultSide(): void {
    const { preferenceStore } = this.dependencies;
    if (preferenceStore.values.defaultSide !== this.side) {
      preferenceStore.updateInBackground({ defaultSide: this.side });
    }
  }
}
