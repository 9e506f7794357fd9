import { buildAnnotation } from '../builders/buildRecords';
import { createTestLibrary } from '../builders/createTestLibrary';

async function createAnnotatedPhoto() {
  const { database, addCheck, addPhoto } = await createTestLibrary();
  const { id: mediaId } = await addPhoto({ checkId: (await addCheck()).id });
  const { annotations } = database;
  await annotations.replaceForMedia(mediaId, [
    buildAnnotation(),
    buildAnnotation(),
    buildAnnotation(),
  ]);
  return {
    annotations,
    mediaId,
    stored: await annotations.listByMedia(mediaId),
  };
}

it('writes only the annotations that differ', async () => {
  const { annotations, mediaId, stored } = await createAnnotatedPhoto();
  const label = buildAnnotation({
    kind: 'label',
    points: [0.5, 0.5],
    text: 'Here',
  });

  await annotations.replaceForMedia(mediaId, [
    stored[0],
    { ...stored[1], color: '#FFFFFF' },
    label,
  ]);

  expect(await annotations.listByMedia(mediaId)).toMatchObject([
    stored[0],
    { id: stored[1].id, color: '#FFFFFF' },
    { id: label.id, points: [0.5, 0.5], text: 'Here', order: 2 },
  ]);
});

it('keeps changes that arrived after the editor read its baseline', async () => {
  const { annotations, mediaId, stored } = await createAnnotatedPhoto();
  const arrived = buildAnnotation();
  await annotations.replaceForMedia(mediaId, [
    { ...stored[0], color: '#FFFFFF' },
    stored[2],
    arrived,
  ]);

  await annotations.replaceForMedia(mediaId, stored.slice(0, 2), stored);

  expect(await annotations.listByMedia(mediaId)).toMatchObject([
    { id: stored[0].id, color: '#FFFFFF' },
    { id: arrived.id },
  ]);
});

it('restores a removed annotation that is saved again', async () => {
  const { annotations, mediaId, stored } = await createAnnotatedPhoto();
  await annotations.replaceForMedia(mediaId, []);

  await annotations.replaceForMedia(mediaId, [stored[2]]);

  expect(await annotations.listByMedia(mediaId)).toMatchObject([
    { id: stored[2].id, order: 0 },
  ]);
});

it('refuses points outside the photo and keeps the stored list', async () => {
  const { annotations, mediaId, stored } = await createAnnotatedPhoto();

  await expect(
    annotations.replaceForMedia(mediaId, [
      buildAnnotation({ points: [1.5, 0] }),
    ]),
  ).rejects.toThrow('points');

  expect(await annotations.listByMedia(mediaId)).toEqual(stored);
});

it('keeps every saved mark when the photo was deleted during the edit', async () => {
  const { database, addCheck, addPhoto } = await createTestLibrary();
  const { id: checkId } = await addCheck();
  const { id: mediaId } = await addPhoto({ checkId });
  const baseline = [buildAnnotation(), buildAnnotation()];
  await database.annotations.replaceForMedia(mediaId, baseline);
  await database.deletions.deleteCheck(checkId);
  const drafts = [...baseline, buildAnnotation()];

  await database.annotations.replaceForMedia(mediaId, drafts, baseline);

  expect(await database.annotations.listByMedia(mediaId)).toMatchObject(
    drafts.map(({ id }) => ({ id })),
  );
});
