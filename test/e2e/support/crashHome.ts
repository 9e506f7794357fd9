import type { PreviewApp } from './PreviewApp';

/** Makes Leo's Checks throw while they render, until the crash screen shows. */
export async function crashHome(app: PreviewApp) {
  await app.page.getByText('After swimming').waitFor();
  const restore = await app.page.evaluateHandle(() => {
    const { fileStorage } = window.preview.services;
    const { error: logError } = console;
    // React logs the error that its boundary caught.
    console.error = () => {};
    fileStorage.getFileUri = () => {
      throw new Error('getFileUri failed');
    };
    return () => {
      delete fileStorage.getFileUri;
      console.error = logError;
    };
  });
  await app.page.getByRole('radio', { name: 'Leo' }).click();
  await app.page.getByText('Something went wrong').waitFor();
  await restore.evaluate((restoreServices) => restoreServices());
}
