import { screen } from '@testing-library/react-native';
import { createTestServices } from '../fakes/createTestServices';
import { createTestStores } from '../support/createTestStores';
import { renderApp } from '../support/renderApp';

it('renders the first screen of a fresh install', async () => {
  await renderApp(await createTestServices());

  expect(screen.getByRole('button', { name: 'I understand' })).toBeVisible();
});

it.each([
  ['free', false],
  ['paid', true],
] as const)('creates stores on the %s tier', async (tier, isActive) => {
  const { subscriptionStore } = await createTestStores({ tier });

  expect(subscriptionStore.entitlement?.active ?? false).toBe(isActive);
});

it('extracts the files that it archived', async () => {
  const { archive, fileStorage } = await createTestServices();
  const archivePath = '/cache/backup.zip';
  await fileStorage.writeFile('/media/photo.jpg', Uint8Array.of(1, 2, 3));

  await archive.createArchive({ filePaths: ['/media/photo.jpg'], archivePath });
  await archive.extractArchive({ archivePath, outputDirectory: '/cache/out' });

  expect(await fileStorage.readFile('/cache/out/photo.jpg')).toEqual(
    Uint8Array.of(1, 2, 3),
  );
});

it('lays out text in the system font', async () => {
  const { systemFonts } = await createTestServices();
  const { fontFamilies } = systemFonts;
  const paragraph = systemFonts
    .createParagraphBuilder({})
    .pushStyle({ fontFamilies, fontSize: 20 })
    .addText('Right ear')
    .build();

  paragraph.layout(500);

  expect(paragraph.getLongestLine()).toBeGreaterThan(50);
});
