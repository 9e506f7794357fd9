import { makeAutoObservable, observableRef, runInAction } from 'mobx';
import { getCanvasSize } from '../../media/annotations/annotationGeometry';
import { createTextMeasurer } from '../../media/annotations/shapeText';
import { logHandledError } from '../../utils/logging';
import { FeatureLockedError } from '../subscription/tiers';
import { AnnotationEditor } from './AnnotationEditor';
import type { AppStores } from '../createAppStores';

type Dependencies = Pick<
  AppStores,
  | 'database'
  | 'mediaFiles'
  | 'snackbarStore'
  | 'subscriptionStore'
  | 'systemFonts'
>;

export type AnnotateState =
  | { status: 'loading' | 'locked' | 'unavailable' | 'failed' }
  | { status: 'editing'; photoUri: string; editor: AnnotationEditor };

/** Opens a photo's annotations for editing, and saves them. */
export class AnnotateStore {
  state: AnnotateState = { status: 'loading' };
  saveStatus: 'unsaved' | 'saving' | 'saved' = 'unsaved';

  constructor(
    private readonly dependencies: Dependencies,
    private readonly mediaId: string,
  ) {
    makeAutoObservable<this, 'dependencies'>(
      this,
      { dependencies: false, state: observableRef },
      { autoBind: true },
    );
  }

  get editor(): AnnotationEditor | undefined {
    return this.state.status === 'editing' ? this.state.editor : undefined;
  }

  get hasUnsavedMarks(): boolean {
    return this.saveStatus !== 'saved' && !!this.editor?.history.hasChanges;
  }

  /** The only point that checks the tier, so a lapse never ends an edit. */
  async open(): Promise<void> {
    const state = await this.readState().catch((error): AnnotateState => {
      if (error instanceof FeatureLockedError) {
        return { status: 'locked' };
      }
      logHandledError(error);
      return { status: 'failed' };
    });
    runInAction(() => {
      this.state = state;
    });
  }

  /** After a failure the editor keeps its annotations and its history. */
  async save(): Promise<void> {
    const { database, snackbarStore } = this.dependencies;
    if (!this.editor || this.saveStatus !== 'unsaved') {
      return;
    }
    const { state, initialState, hasChanges } = this.editor.history;
    this.saveStatus = 'saving';
    const isSaved =
      !hasChanges ||
      (await snackbarStore.runOrReport(
        'Couldn’t save. Your marks are still here: free some storage and try again.',
        () =>
          database.annotations.replaceForMedia(
            this.mediaId,
            state,
            initialState,
          ),
      ));
    runInAction(() => {
      this.saveStatus = isSaved ? 'saved' : 'unsaved';
    });
  }

  private async readState(): Promise<AnnotateState> {
    const { database, mediaFiles, subscriptionStore, systemFonts } =
      this.dependencies;
    subscriptionStore.assertAllowed('annotation');
    const media = await database.media.get(this.mediaId);
    if (media?.type !== 'photo' || media.filePath === null) {
      return { status: 'unavailable' };
    }
    return {
      status: 'editing',
      photoUri: mediaFiles.getUri(media.filePath),
      editor: new AnnotationEditor(
        await database.annotations.listByMedia(this.mediaId),
        getCanvasSize(media),
        createTextMeasurer(systemFonts),
      ),
    };
  }
}
