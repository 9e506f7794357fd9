import { when } from 'mobx';
import { MAX_PDF_BYTE_COUNT } from '../../../src/reports/createPdf';
import { getPageText } from '../../../src/reports/pageModel';
import { FeatureLockedError } from '../../../src/stores/subscription/tiers';
import { buildNoisyJpeg } from '../../builders/buildNoisyJpeg';
import { createFakeVideo } from '../../fakes/FakeVideoCodec';
import {
  createTestStores,
  type TestStores,
} from '../../support/createTestStores';
import { addCheck, openReport } from './openReport';

let stores: TestStores;

beforeEach(async () => {
  stores = await createTestStores({ tier: 'paid' });
});

async function openNewReport(fields?: Parameters<typeof addCheck>[1]) {
  return openReport(stores, (await addCheck(stores, fields)).checkId);
}

function getRenderedHtml() {
  return stores.pdfRenderer.renderPdf.mock.lastCall![0].html;
}

/** Like a real renderer, stores each JPEG as it is, with other content. */
function renderWithOverhead(overheadByteCount: number) {
  stores.pdfRenderer.renderPdf.mockImplementation(
    async ({ html, outputPath }) => {
      const jpegs = [...html.matchAll(/base64,([^"]+)/g)].map(([, base64]) =>
        Buffer.from(base64, 'base64'),
      );
      const bytes = Buffer.concat([...jpegs, Buffer.alloc(overheadByteCount)]);
      await stores.fileStorage.writeFile(outputPath, new Uint8Array(bytes));
    },
  );
}

async function getSharedByteCount() {
  const [path] = stores.fileStorage.listFilePaths('/cache');
  return stores.fileStorage.getFileSize(path);
}

describe('sharing', () => {
  it('hands one PDF with a descriptive name to the share sheet', async () => {
    await stores.database.profiles.rename(stores.profile.id, '../Mia Rose');

    await (await openNewReport()).share();

    expect(stores.shareSheet.receivedFiles).toHaveLength(1);
    expect(stores.fileStorage.listFilePaths('/cache')).toEqual([
      expect.stringMatching(/\/Mia-Rose_report_[\d-]{10}_\d{4}\.pdf$/),
    ]);
  });

  it.each([
    ['toggleNotes', 'Itchy', 'Calm'],
    ['toggleDetails', 'Calm', 'Itchy'],
  ] as const)('follows %s', async (toggle, includedText, excludedText) => {
    const store = await openNewReport({ notes: 'Calm', details: 'Itchy' });
    store.selection[toggle]();

    await store.share();

    expect(getRenderedHtml()).toContain(`>${includedText}<`);
    expect(getRenderedHtml()).not.toContain(excludedText);
  });

  it('includes a still of a video', async () => {
    const { checkId } = await addCheck(stores, { photoCount: 0 });
    const path = stores.mediaFiles.createTemporaryPath('mp4');
    await stores.fileStorage.writeFile(
      path,
      createFakeVideo({ durationMs: 3000 }),
    );
    await stores.mediaFiles.addVideo({
      path,
      checkId,
      side: 'left',
      source: 'live',
    });

    await (await openReport(stores, checkId)).share();

    expect(getRenderedHtml()).toMatch(/<img[^]*Still from a video \(0:03\)/);
  });

  it('remembers the paper', async () => {
    (await openNewReport()).setPaper('letter');

    await (await openNewReport()).share();

    const [{ pageSize }] = stores.pdfRenderer.renderPdf.mock.lastCall!;
    expect(pageSize).toEqual({ width: 612, height: 792 });
  });

  it.each(['free', 'lapsed'] as const)('is locked when %s', async (tier) => {
    stores = await createTestStores({ tier });

    await expect((await openNewReport()).share()).rejects.toThrow(
      FeatureLockedError,
    );
    expect(stores.pdfRenderer.renderPdf).not.toHaveBeenCalled();
  });
});

it('previews a change that arrives while the preview is open', async () => {
  const { checkId } = await addCheck(stores, { notes: 'Calm' });
  const store = await openReport(stores, checkId);
  const getText = () => getPageText(store.preview.value?.pages[0] ?? []);
  await when(() => getText().includes('Calm'));
  const updatedText = when(() => getText().includes('Fever'));

  await stores.database.checks.update(checkId, { notes: 'Fever' });

  await expect(updatedText).resolves.toBeUndefined();
});

describe('size', () => {
  it('stays under 5 MB with 100 noisy photos', async () => {
    renderWithOverhead(200_000);
    const bytes = buildNoisyJpeg(280);
    expect(bytes.length * 100).toBeGreaterThan(MAX_PDF_BYTE_COUNT);

    await (await openNewReport({ bytes, photoCount: 100 })).share();

    expect(await getSharedByteCount()).toBeLessThanOrEqual(MAX_PDF_BYTE_COUNT);
    expect(stores.pdfRenderer.renderPdf).toHaveBeenCalledTimes(1);
  }, 60_000);

  it('shrinks the images again when the renderer adds too much', async () => {
    renderWithOverhead(4_000_000);
    const bytes = buildNoisyJpeg(800);

    await (await openNewReport({ bytes, photoCount: 3 })).share();

    expect(await getSharedByteCount()).toBeLessThanOrEqual(MAX_PDF_BYTE_COUNT);
    expect(stores.pdfRenderer.renderPdf.mock.calls.length).toBeGreaterThan(1);
  }, 60_000);

  it.each([
    [true, 1],
    [false, 0],
  ])(
    'asks before sharing a PDF that stays too large (answer: %s)',
    async (shouldShare, expectedCount) => {
      renderWithOverhead(MAX_PDF_BYTE_COUNT);
      const store = await openNewReport();
      const completion = store.share();
      await when(() => store.sizeWarning !== null);

      store.sizeWarning!.resolve(shouldShare);
      await completion;

      expect(stores.shareSheet.shareFiles).toHaveBeenCalledTimes(expectedCount);
    },
    60_000,
  );
});

describe('interruptions', () => {
  it('reports a failed renderer and shares nothing', async () => {
    stores.pdfRenderer.renderPdf.mockRejectedValueOnce(new Error('timeout'));
    const store = await openNewReport();

    await store.share();

    expect(store.failure).toEqual({ media: null });
    expect(stores.shareSheet.receivedFiles).toEqual([]);
  });

  it('names the photo that cannot be read', async () => {
    const { checkId, photos } = await addCheck(stores, { photoCount: 2 });
    await stores.fileStorage.deletePath(
      stores.mediaFiles.getPath(photos[1].filePath!),
    );
    const store = await openReport(stores, checkId);

    await store.share();

    expect(store.failure?.media?.id).toBe(photos[1].id);
  });

  it('cancels before rendering', async () => {
    const store = await openNewReport({ photoCount: 3 });

    const sharing = store.share();
    stores.taskStore.cancel();
    await sharing;

    expect(stores.pdfRenderer.renderPdf).not.toHaveBeenCalled();
    expect(store.failure).toBeNull();
  });

  it('cancels without waiting for a renderer that hangs', async () => {
    stores.pdfRenderer.renderPdf.mockImplementationOnce(
      () => new Promise(() => setImmediate(stores.taskStore.cancel)),
    );
    const store = await openNewReport();

    await store.share();

    expect(stores.shareSheet.receivedFiles).toEqual([]);
    expect(store.failure).toBeNull();
  });
});
