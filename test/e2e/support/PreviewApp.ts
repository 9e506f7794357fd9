import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { getAppPath } from '../../../dev/app/launchOptions';
import { TIER_SUBSCRIPTIONS } from '../../../dev/standIns/standInSettings';
import type {
  LaunchOptions,
  ResetOptions,
} from '../../../dev/app/launchOptions';
import type { Preview } from '../../../dev/app/Preview';
import type { WifiSwitches } from '../../../dev/relay/wifiSwitches';
import type {
  StandInSettings,
  Tier,
} from '../../../dev/standIns/standInSettings';
import type { SqlValue } from '../../../src/services/SqlDatabase';
import type { Download, Page } from '@playwright/test';

export interface OpenOptions extends Partial<ResetOptions> {
  /** Defaults to `paid` with demo data and to `free` otherwise. */
  tier?: Tier;
}

/** One phone: the app in `page`, and the stand-ins behind it. */
export class PreviewApp {
  private readonly downloads: Download[] = [];

  constructor(
    readonly page: Page,
    private readonly launchOptions: LaunchOptions,
  ) {
    page.on('download', (download) => this.downloads.push(download));
  }

  /** Installs the app afresh with `data`, and starts it. */
  async open({ data = 'onboarded', tier, ...options }: OpenOptions = {}) {
    const subscription =
      TIER_SUBSCRIPTIONS[tier ?? (data === 'demo' ? 'paid' : 'free')];
    const settings = { subscription, ...options.settings };
    const reset = { ...options, data, settings };
    await this.page.goto(getAppPath({ ...this.launchOptions, reset }));
    await this.waitForLaunch();
  }

  /** Ends the app's process and starts it again with its stored data. */
  async restart() {
    await this.page.reload();
    await this.waitForLaunch();
  }

  /** Runs `callback` in the page; it cannot use the test's variables. */
  async evaluate<Result, Argument = undefined>(
    callback: (preview: Preview, argument: Argument) => Result,
    argument?: Argument,
  ): Promise<Awaited<Result>> {
    const preview = await this.page.evaluateHandle<Preview>('window.preview');
    // Playwright's parameter type cannot be resolved for a generic `Argument`.
    const pageFunction = callback as (
      preview: Preview,
      argument: unknown,
    ) => Result;
    return await preview.evaluate<Result, unknown>(pageFunction, argument);
  }

  configure(changes: Partial<StandInSettings>) {
    return this.evaluate(
      (preview, argument) => preview.updateSettings(argument),
      changes,
    );
  }

  configureWifi(changes: Partial<WifiSwitches>) {
    return this.evaluate(
      ({ services }, argument) => services.wifiNetwork.configure(argument),
      changes,
    );
  }

  getOpenSocketCount() {
    return this.evaluate(
      ({ services }) => services.wifiNetwork.openSocketCount,
    );
  }

  query(sql: string, parameters: SqlValue[] = []) {
    return this.evaluate(
      ({ services }, statement) => services.sqlDatabase.query(statement),
      { sql, parameters },
    );
  }

  /** Lists files relative to the media directory, as rows store them. */
  listMediaFiles() {
    return this.evaluate(({ services: { fileStorage } }) =>
      fileStorage
        .listFilePaths(fileStorage.mediaDirectory)
        .map((path) => path.slice(fileStorage.mediaDirectory.length + 1)),
    );
  }

  async readMediaFile(relativePath: string) {
    const bytes = await this.evaluate(
      ({ services: { fileStorage } }, path) =>
        fileStorage.readFile(`${fileStorage.mediaDirectory}/${path}`),
      relativePath,
    );
    return Buffer.from(bytes);
  }

  /** Answers the photo or document picker that `openPicker` opens. */
  async pickFiles(
    openPicker: () => Promise<unknown>,
    files: string[] | { name: string; mimeType: string; buffer: Buffer }[],
  ) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      openPicker(),
    ]);
    await chooser.setFiles(files);
  }

  /** Waits for the share sheet, closes it, and returns its files. */
  acceptShareSheet() {
    return this.closeDialog('Share sheet', 'Done');
  }

  /** Waits for the Files app, presses `button`, and returns its files. */
  answerFilesApp(button: 'Save' | 'Cancel' = 'Save') {
    return this.closeDialog('Files app', button);
  }

  /** Waits until the photo library and Files have received `count` files. */
  async readSavedFiles(count: number) {
    await expect.poll(() => this.downloads.length).toBe(count);
    return Promise.all(
      this.downloads.map(async (download) => ({
        name: download.suggestedFilename(),
        bytes: await readFile(await download.path()),
      })),
    );
  }

  private async closeDialog(title: string, button: string) {
    const dialog = this.page.getByRole('dialog', { name: title });
    await dialog.waitFor({ timeout: 60_000 });
    const files = await dialog
      .getByRole('link')
      .evaluateAll((links: HTMLAnchorElement[]) =>
        Promise.all(
          links.map(async ({ download, type, href }) => ({
            name: download,
            mimeType: type,
            bytes: new Uint8Array(await (await fetch(href)).arrayBuffer()),
          })),
        ),
      );
    await dialog.getByRole('button', { name: button }).click();
    return files.map((file) => ({ ...file, bytes: Buffer.from(file.bytes) }));
  }

  private async waitForLaunch() {
    await Promise.race([
      this.page.waitForFunction(() => window.preview, null, { timeout: 0 }),
      this.page
        .waitForEvent('pageerror', { timeout: 0 })
        .then((error) => Promise.reject(error)),
    ]);
  }
}
