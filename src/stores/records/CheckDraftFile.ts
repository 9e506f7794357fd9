import { z } from 'zod';
import { DRAFT_DIRECTORY } from '../../database/purgeRecords';
import { decodeAscii, encodeAscii } from '../../utils/ascii';
import type { FileStorage } from '../../services/FileStorage';

const checkTextsSchema = z
  .object({ title: z.string(), details: z.string(), notes: z.string() })
  .partial();

export type CheckTexts = z.infer<typeof checkTextsSchema>;

/**
 * Holds the typed text of a Check that the database has not accepted, so that
 * it survives the end of the process. It is never synced or backed up.
 */
export class CheckDraftFile {
  private readonly directoryPath: string;
  private readonly path: string;

  constructor(
    private readonly fileStorage: FileStorage,
    checkId: string,
  ) {
    this.directoryPath = `${fileStorage.mediaDirectory}/${DRAFT_DIRECTORY}`;
    this.path = `${this.directoryPath}/${checkId}.txt`;
  }

  async read(): Promise<CheckTexts> {
    if (!(await this.fileStorage.hasFile(this.path))) {
      return {};
    }
    const bytes = await this.fileStorage.readFile(this.path);
    const encodedText = decodeAscii(bytes);
    return checkTextsSchema.parse(JSON.parse(decodeURIComponent(encodedText)));
  }

  /** Deletes the file when `texts` has no field. */
  async write(texts: CheckTexts): Promise<void> {
    if (Object.keys(texts).length === 0) {
      await this.fileStorage.deletePath(this.path);
      return;
    }
    // Percent-encoded ASCII can be read back without a TextDecoder.
    const encodedText = encodeURIComponent(JSON.stringify(texts));
    await this.fileStorage.createDirectory(this.directoryPath);
    await this.fileStorage.writeFile(this.path, encodeAscii(encodedText));
  }
}
