import { makeAutoObservable, observableRef, runInAction } from 'mobx';
import { buildFileName } from '../../media/export/fileNames';
import {
  createPdf,
  MAX_PDF_BYTE_COUNT,
  type PdfDependencies,
} from '../../reports/createPdf';
import { UnreadableMediaError } from '../../reports/encodeImages';
import { layOutReport } from '../../reports/layOutReport';
import { getDefaultPaper, type Paper } from '../../reports/paper';
import {
  readReportContent,
  type ReportRequest,
} from '../../reports/reportContent';
import { CancelledError } from '../../utils/cancellation';
import { logHandledError } from '../../utils/logging';
import { LiveQuery } from '../queries/LiveQuery';
import { ExportStore, type ExportDependencies } from '../records/ExportStore';
import { ReportSelectionStore } from './ReportSelectionStore';
import type { ReportDocument } from '../../reports/pageModel';
import type { Media } from '../../types/records';
import type { AppStores } from '../createAppStores';

type Dependencies = PdfDependencies &
  ExportDependencies &
  Pick<
    AppStores,
    | 'appInfo'
    | 'database'
    | 'dateFormatter'
    | 'preferenceStore'
    | 'subscriptionStore'
  >;

export interface ReportFailure {
  /** The item that could not be read, when one is the cause. */
  media: Media | null;
}

/** A PDF that is still above the size limit, waiting for the user's choice. */
export interface SizeWarning {
  byteCount: number;
  resolve: (shouldShare: boolean) => void;
}

/** Previews, creates and shares the report that `selection` describes. */
export class ReportStore {
  readonly selection: ReportSelectionStore;
  failure: ReportFailure | null = null;
  sizeWarning: SizeWarning | null = null;

  constructor(
    private readonly dependencies: Dependencies,
    checkId: string,
  ) {
    this.selection = new ReportSelectionStore(dependencies, checkId);
    makeAutoObservable<this, 'dependencies'>(
      this,
      {
        dependencies: false,
        selection: false,
        failure: observableRef,
        sizeWarning: observableRef,
      },
      { autoBind: true },
    );
  }

  get paper(): Paper {
    const { preferenceStore, appInfo } = this.dependencies;
    return (
      preferenceStore.values.reportPaper ?? getDefaultPaper(appInfo.locale)
    );
  }

  /** The pages as they would be shared. A new request replaces the query. */
  get preview(): LiveQuery<ReportDocument | null> {
    const {
      paper,
      selection: { request },
    } = this;
    return new LiveQuery(
      this.dependencies.database,
      async () => request && this.buildDocument(request, paper),
    );
  }

  setPaper(reportPaper: Paper): void {
    this.dependencies.preferenceStore.updateInBackground({ reportPaper });
  }

  /** Rejects with `FeatureLockedError` without Otolog Plus. */
  async share(): Promise<void> {
    const { fileStorage, mediaFiles, subscriptionStore, taskStore } =
      this.dependencies;
    subscriptionStore.assertAllowed('report');
    const { request } = this.selection;
    if (!request) {
      return;
    }
    this.failure = null;
    const sourcePath = mediaFiles.createTemporaryPath('pdf');
    try {
      await taskStore.run('Creating the PDF', async (options) => {
        const document = await this.buildDocument(request, this.paper);
        await createPdf(this.dependencies, document, sourcePath, options);
      });
      await this.confirmSize(await fileStorage.getFileSize(sourcePath));
      const fileName = buildFileName({
        profileName: request.profileName,
        subject: 'report',
        timestamp: new Date().toISOString(),
        extension: 'pdf',
      });
      await new ExportStore(this.dependencies).share([
        { fileName, mimeType: 'application/pdf', sourcePath },
      ]);
    } catch (error) {
      if (!(error instanceof CancelledError)) {
        logHandledError(error);
        const media =
          error instanceof UnreadableMediaError ? error.media : null;
        runInAction(() => {
          this.failure = { media };
        });
      }
    } finally {
      await fileStorage.deletePath(sourcePath).catch(logHandledError);
    }
  }

  dismissFailure(): void {
    this.failure = null;
  }

  /** Rejects with `CancelledError` when the user declines an oversized PDF. */
  private async confirmSize(byteCount: number): Promise<void> {
    if (byteCount <= MAX_PDF_BYTE_COUNT) {
      return;
    }
    const shouldShare = await new Promise<boolean>((resolve) => {
      this.sizeWarning = { byteCount, resolve };
    });
    runInAction(() => {
      this.sizeWarning = null;
    });
    if (!shouldShare) {
      throw new CancelledError();
    }
  }

  private async buildDocument(
    request: ReportRequest,
    paper: Paper,
  ): Promise<ReportDocument> {
    const { database, dateFormatter } = this.dependencies;
    const content = await readReportContent(database, request);
    return layOutReport(content, paper, dateFormatter);
  }
}
