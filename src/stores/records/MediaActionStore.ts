import { makeAutoObservable, observableRef, runInAction } from 'mobx';
import { createMarkedPhotoFile } from '../../media/export/createMarkedPhotoFile';
import {
  describeMediaFile,
  type ExportFile,
} from '../../media/export/ExportFile';
import { formatCount } from '../../utils/formatting';
import {
  ExportStore,
  type ExportDependencies,
  type SendMethod,
} from './ExportStore';
import { showUndoMessage } from './showUndoMessage';
import type { MediaSummary } from '../../types/summaries';
import type { AppStores } from '../createAppStores';

export type MediaAction = 'share' | 'export' | 'move';

/** Which pixels of an annotated photo leave the app. */
export type PhotoVersion = 'marked' | 'original';

export interface MediaActionRequest {
  action: MediaAction;
  /** Never empty. */
  items: MediaSummary[];
}

type Dependencies = ExportDependencies &
  Pick<AppStores, 'connectionStore' | 'database' | 'systemFonts'>;

/** Share, export, move and delete, for one item or a selection. */
export class MediaActionStore {
  /** The action whose sheet is open. */
  request: MediaActionRequest | null = null;

  constructor(
    private readonly dependencies: Dependencies,
    /** Called after an action has succeeded. */
    readonly onComplete: () => void = () => {},
  ) {
    makeAutoObservable<this, 'dependencies'>(
      this,
      { dependencies: false, onComplete: false, request: observableRef },
      { autoBind: true },
    );
  }

  /** Opens the action's sheet. Share skips it when there is nothing to ask. */
  async open(action: MediaAction, ids: string[]): Promise<void> {
    const { database, snackbarStore } = this.dependencies;
    await snackbarStore.runOrReport(
      'Couldn’t read your library. Try again.',
      async () => {
        const items = await database.media.getByIds(ids);
        const missingCount = items.filter((item) => !item.filePath).length;
        if (action !== 'move' && missingCount > 0) {
          snackbarStore.showError(
            `Still downloading ${formatCount(missingCount, 'item')}. Try again once sync has finished.`,
          );
        } else if (items.length > 0) {
          await this.handleRequest({ action, items });
        }
      },
    );
  }

  closeSheet(): void {
    this.request = null;
  }

  async send(
    method: SendMethod,
    items: MediaSummary[],
    version: PhotoVersion = 'original',
  ): Promise<void> {
    const files = items.flatMap(
      (media) => this.describeFile(media, version) ?? [],
    );
    if (await new ExportStore(this.dependencies)[method](files)) {
      this.onComplete();
    }
  }

  async deleteMedia(ids: string[]): Promise<void> {
    const { database, snackbarStore, taskStore } = this.dependencies;
    const itemCount = formatCount(ids.length, 'item');
    await snackbarStore.runOrReport(
      'Couldn’t delete. Nothing was changed.',
      async () => {
        const deletionId = await taskStore.runAtomic(
          `Deleting ${itemCount}`,
          () => database.deletions.deleteMedia(ids),
        );
        showUndoMessage(snackbarStore, `Deleted ${itemCount}`, () =>
          database.deletions.restore(deletionId),
        );
        this.onComplete();
      },
    );
  }

  private async handleRequest(request: MediaActionRequest): Promise<void> {
    if (
      request.action === 'share' &&
      !(await this.hasShareOptions(request.items))
    ) {
      await this.send('share', request.items);
      return;
    }
    runInAction(() => {
      this.request = request;
    });
  }

  private async hasShareOptions(items: MediaSummary[]): Promise<boolean> {
    const { connectionStore } = this.dependencies;
    await connectionStore.refreshWifiStatus();
    return (
      connectionStore.isOnOtoscopeNetwork ||
      items.some(({ hasAnnotations }) => hasAnnotations)
    );
  }

  private describeFile(
    media: MediaSummary,
    version: PhotoVersion,
  ): ExportFile | undefined {
    if (media.filePath === null) {
      return undefined;
    }
    const sourcePath = this.dependencies.mediaFiles.getPath(media.filePath);
    return version === 'marked' && media.hasAnnotations
      ? createMarkedPhotoFile(this.dependencies, media, sourcePath)
      : { ...describeMediaFile(media), sourcePath };
  }
}
