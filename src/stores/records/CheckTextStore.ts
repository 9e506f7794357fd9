import { makeAutoObservable, reaction, runInAction } from 'mobx';
import pLimit from 'p-limit';
import { checkFieldsSchema } from '../../types/schemas';
import { combineUnsubscribes } from '../../utils/combineUnsubscribes';
import { logHandledError } from '../../utils/logging';
import { CheckDraftFile, type CheckTexts } from './CheckDraftFile';
import type { Check } from '../../types/records';
import type { Unsubscribe } from '../../types/tasks';
import type { AppStores } from '../createAppStores';
import type { LiveQuery } from '../queries/LiveQuery';

export const AUTOSAVE_DELAY_MS = 500;

const TEXT_FIELDS = ['title', 'details', 'notes'] as const;
export type TextFieldName = (typeof TEXT_FIELDS)[number];

interface Draft {
  text: string;
  status: 'pending' | 'saved' | 'failed';
}

export type CheckTextDependencies = Pick<
  AppStores,
  'database' | 'fileStorage' | 'systemControls'
>;

/**
 * Saves a Check's title, details and notes while the user types. A typed text
 * takes precedence over the stored one until it is saved and then changes.
 */
export class CheckTextStore {
  private drafts = new Map<TextFieldName, Draft>();
  private saveTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly saveQueue = pLimit(1);
  private readonly draftFile: CheckDraftFile;

  constructor(
    private readonly dependencies: CheckTextDependencies,
    private readonly checkId: string,
    private readonly check: LiveQuery<Check | null>,
  ) {
    this.draftFile = new CheckDraftFile(dependencies.fileStorage, checkId);
    makeAutoObservable<this, 'dependencies' | 'saveQueue' | 'saveTimer'>(
      this,
      { dependencies: false, saveQueue: false, saveTimer: false },
      { autoBind: true },
    );
  }

  get hasUnsavedText(): boolean {
    return Object.keys(this.unsavedTexts).length > 0;
  }

  get hasSaveFailed(): boolean {
    return [...this.drafts.values()].some(({ status }) => status === 'failed');
  }

  getText(field: TextFieldName): string {
    return this.drafts.get(field)?.text ?? this.check.value?.[field] ?? '';
  }

  getErrorMessage(field: TextFieldName): string | undefined {
    const result = checkFieldsSchema.shape[field].safeParse(
      this.getText(field),
    );
    return result.error?.issues[0].message;
  }

  setText(field: TextFieldName, text: string): void {
    this.drafts.set(field, { text, status: 'pending' });
    // A running timer is kept, so that continuous typing is saved too.
    this.saveTimer ??= setTimeout(this.save, AUTOSAVE_DELAY_MS);
  }

  /** Never rejects: what it could not save stays in `hasUnsavedText`. */
  save(): Promise<void> {
    clearTimeout(this.saveTimer);
    this.saveTimer = undefined;
    return this.saveQueue(async () => {
      for (const field of TEXT_FIELDS) {
        await this.saveField(field);
      }
      await this.draftFile.write(this.unsavedTexts).catch(logHandledError);
    });
  }

  async discardUnsavedText(): Promise<void> {
    this.drafts.clear();
    await this.save();
  }

  start(): Unsubscribe {
    void this.saveQueue(this.loadDraftFile).catch(logHandledError);
    return combineUnsubscribes([
      this.dependencies.systemControls.addForegroundListener(this.save),
      ...TEXT_FIELDS.map((field) =>
        reaction(
          () => this.check.value?.[field],
          (storedText) => this.dropOutdatedDraft(field, storedText),
        ),
      ),
    ]);
  }

  private get unsavedTexts(): CheckTexts {
    return Object.fromEntries(
      [...this.drafts]
        .filter(([, draft]) => draft.status !== 'saved')
        .map(([field, draft]) => [field, draft.text]),
    );
  }

  private async loadDraftFile(): Promise<void> {
    const texts = await this.draftFile.read();
    for (const field of TEXT_FIELDS) {
      const text = texts[field];
      if (text !== undefined && !this.drafts.has(field)) {
        this.setText(field, text);
      }
    }
  }

  private async saveField(field: TextFieldName): Promise<void> {
    const draft = this.drafts.get(field);
    if (!draft || draft.status === 'saved' || this.getErrorMessage(field)) {
      return;
    }
    const { checks } = this.dependencies.database;
    let status: Draft['status'] = 'failed';
    try {
      await checks.update(this.checkId, { [field]: draft.text });
      // The update writes nothing to a Check that was deleted meanwhile.
      status = (await checks.get(this.checkId)) ? 'saved' : 'failed';
    } catch (error) {
      logHandledError(error);
    }
    runInAction(() => {
      draft.status = status;
    });
  }

  /** Keeps a draft that differs only by the spaces that saving trims. */
  private dropOutdatedDraft(field: TextFieldName, storedText?: string): void {
    const draft = this.drafts.get(field);
    if (draft?.status === 'saved' && draft.text.trim() !== storedText?.trim()) {
      this.drafts.delete(field);
    }
  }
}
