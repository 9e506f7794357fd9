import { buildJpeg } from '../builders/buildJpeg';
import { createErrorResponse } from '../fakes/FakeSyncServer';
import { createSyncedPair, syncInOrder } from './support/createSyncedDevice';

async function createPairWithNewPhoto() {
  const pair = await createSyncedPair();
  const bytes = buildJpeg({ color: '#336699' });
  const photo = await pair.deviceA.addPhoto({ checkId: pair.check.id, bytes });
  return { ...pair, photo, bytes };
}

it('delivers a file byte for byte, and the receiver makes the thumbnail', async () => {
  const { deviceA, deviceB, photo, bytes } = await createPairWithNewPhoto();

  await syncInOrder(deviceA, deviceB);

  expect(await deviceB.readMediaFile(photo.id)).toEqual(bytes);
  expect(
    await deviceB.fileStorage.hasFile(
      deviceB.mediaFiles.getPath(photo.thumbPath!),
    ),
  ).toBe(true);
});

it('retries an upload that was corrupted on the way', async () => {
  const { server, space, deviceA, photo, bytes } =
    await createPairWithNewPhoto();
  server.interceptNext('PUT', (respond) => respond(bytes.slice(1)));
  expect(await deviceA.sync()).toBe('waitingForFiles');

  expect(await deviceA.sync()).toBe('upToDate');

  expect(space.files.get(photo.id)).toEqual(bytes);
});

it('shows a record without its file until an interrupted upload is repeated', async () => {
  const { server, deviceA, deviceB, photo, bytes } =
    await createPairWithNewPhoto();
  server.interceptNext('PUT', () =>
    Promise.reject(new TypeError('Connection reset')),
  );
  await expect(deviceA.sync()).rejects.toThrow('no response');
  expect(await deviceB.sync()).toBe('waitingForFiles');
  expect(await deviceB.database.media.get(photo.id)).toMatchObject({
    filePath: null,
    syncState: 'pending',
  });

  await syncInOrder(deviceA, deviceB);

  expect(await deviceB.readMediaFile(photo.id)).toEqual(bytes);
});

it('never shows a partial download, and retries it', async () => {
  const { server, deviceA, deviceB, photo, bytes } =
    await createPairWithNewPhoto();
  await deviceA.sync();
  server.interceptNext(
    'GET /media',
    async () => new Response(bytes.slice(0, 100)),
  );
  await deviceB.sync();
  expect(await deviceB.readMediaFile(photo.id)).toBeNull();
  expect(deviceB.fileStorage.listFilePaths('/cache')).toEqual([]);

  await deviceB.sync();

  expect(await deviceB.readMediaFile(photo.id)).toEqual(bytes);
});

it.each(['missing', 'corrupt'])(
  'marks a %s local file as failed and uploads the rest',
  async (damage) => {
    const { space, deviceA, check, photo } = await createPairWithNewPhoto();
    const intactPhoto = await deviceA.addPhoto({ checkId: check.id });
    const path = deviceA.mediaFiles.getPath(photo.filePath!);
    await (damage === 'missing'
      ? deviceA.fileStorage.deletePath(path)
      : deviceA.fileStorage.writeFile(path, new Uint8Array(5)));

    await deviceA.sync();

    expect(space.files.has(intactPhoto.id)).toBe(true);
    expect(await deviceA.database.media.get(photo.id)).toMatchObject({
      syncState: 'error',
    });
    expect(await deviceA.database.transfers.listFailedItems()).toMatchObject([
      { kind: 'photo', errorCode: 'unreadableFile' },
    ]);
  },
);

it('marks a file over the size limit as failed and keeps it', async () => {
  const { server, deviceA, photo, bytes } = await createPairWithNewPhoto();
  server.interceptNext('PUT', async () =>
    createErrorResponse(413, 'fileTooLarge'),
  );

  await deviceA.sync();

  expect(await deviceA.database.transfers.listFailedItems()).toMatchObject([
    { errorCode: 'fileTooLarge' },
  ]);
  expect(await deviceA.readMediaFile(photo.id)).toEqual(bytes);
});

it('still downloads when the space is full', async () => {
  const { server, deviceA, deviceB, check, photo, bytes } =
    await createPairWithNewPhoto();
  await deviceA.sync();
  await deviceB.addPhoto({ checkId: check.id });
  server.interceptNext('PUT', async () =>
    createErrorResponse(413, 'storageFull'),
  );

  expect(await deviceB.sync()).toBe('serverFull');

  expect(await deviceB.readMediaFile(photo.id)).toEqual(bytes);
});

it('downloads nothing onto an almost full device', async () => {
  const { deviceA, deviceB, photo } = await createPairWithNewPhoto();
  await deviceA.sync();
  deviceB.fileStorage.freeBytes = 300_000_000;

  expect(await deviceB.sync()).toBe('deviceFull');

  expect(await deviceB.readMediaFile(photo.id)).toBeNull();
});

it('pushes a record again when the server does not know it during the upload', async () => {
  const { server, space, deviceA, photo, bytes } =
    await createPairWithNewPhoto();
  server.interceptNext('PUT', (respond) => {
    space.entries.delete(photo.id);
    return respond();
  });

  await syncInOrder(deviceA, deviceA);

  expect(space.files.get(photo.id)).toEqual(bytes);
});

it('keeps no file of an item that was permanently deleted during its download', async () => {
  const { server, deviceA, deviceB, check } = await createPairWithNewPhoto();
  await deviceA.sync();
  server.interceptNext('GET /media', async (respond) => {
    await deviceB.mediaFiles.deleteNow([
      await deviceB.database.deletions.deleteCheck(check.id),
    ]);
    return respond();
  });

  await deviceB.sync();

  expect(deviceB.fileStorage.listFilePaths()).toEqual([]);
});

it('pushes the tombstone of an item that was permanently deleted during its upload', async () => {
  const { server, deviceA, deviceB, photo } = await createPairWithNewPhoto();
  server.interceptNext('PUT', async () => {
    await deviceA.mediaFiles.deleteNow([
      await deviceA.database.deletions.deleteMedia([photo.id]),
    ]);
    throw new TypeError('The file is missing');
  });

  await syncInOrder(deviceA, deviceA, deviceB);

  expect(await deviceB.database.media.get(photo.id)).toBeNull();
  expect(await deviceA.database.transfers.listFailedItems()).toEqual([]);
});

it('pushes an edit that was made during a refused upload', async () => {
  const { server, deviceA, deviceB, check, photo } =
    await createPairWithNewPhoto();
  server.interceptNext('PUT', async () => {
    await deviceA.database.checks.swapSides(check.id);
    return createErrorResponse(413, 'fileTooLarge');
  });

  await syncInOrder(deviceA, deviceA, deviceB);

  expect(await deviceB.database.media.get(photo.id)).toMatchObject({
    side: 'left',
  });
});

it('leaves no file without a row when a download cannot be recorded', async () => {
  const { deviceA, deviceB, check } = await createPairWithNewPhoto();
  await deviceA.sync();
  jest
    .spyOn(deviceB.database.files, 'setFile')
    .mockRejectedValueOnce(new Error('Terminated'));
  await expect(deviceB.sync()).rejects.toThrow('Terminated');

  await deviceB.mediaFiles.deleteNow([
    await deviceB.database.deletions.deleteCheck(check.id),
  ]);

  expect(deviceB.fileStorage.listFilePaths()).toEqual([]);
});
