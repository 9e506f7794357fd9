import { AnnotateStore } from '../../../src/stores/annotations/AnnotateStore';
import { createTestLibrary } from '../../builders/createTestLibrary';
import { createTestStores } from '../../support/createTestStores';

async function openStore(tier: 'free' | 'paid' | 'lapsed' = 'paid') {
  const stores = await createTestStores({ tier });
  const library = await createTestLibrary(stores);
  const check = await library.addCheck();
  const photo = await library.addPhoto({ checkId: check.id });
  const store = new AnnotateStore(stores, photo.id);
  await store.open();
  const listSaved = () => stores.database.annotations.listByMedia(photo.id);
  return { stores, store, photo, listSaved };
}

it.each(['free', 'lapsed'] as const)(
  'is locked in the %s tier',
  async (tier) => {
    const { store } = await openStore(tier);

    expect(store.state).toEqual({ status: 'locked' });
  },
);

it('saves an edit that was open when the subscription lapsed', async () => {
  const { stores, store, listSaved } = await openStore();
  store.editor!.addAtCenter('arrow');
  stores.configure({ subscription: 'expired' });
  await stores.subscriptionStore.refresh();
  expect(stores.subscriptionStore.tier).toBe('lapsed');

  await store.save();

  expect(await listSaved()).toMatchObject([{ kind: 'arrow' }]);
  expect(store.hasUnsavedMarks).toBe(false);
});

it('keeps the annotations after a failed save', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const { stores, store } = await openStore();
  store.editor!.addAtCenter('rect');
  stores.configure({ isFailingDatabaseWrites: true });

  await store.save();

  expect(stores.snackbarStore.message?.isError).toBe(true);
  expect(store.hasUnsavedMarks).toBe(true);
  expect(store.editor!.annotations).toHaveLength(1);
});

it('removes a saved annotation that a later edit deletes', async () => {
  const { stores, store, photo, listSaved } = await openStore();
  store.editor!.addAtCenter('rect');
  await store.save();
  const reopened = new AnnotateStore(stores, photo.id);
  await reopened.open();

  reopened.editor!.selectNext();
  reopened.editor!.deleteSelected();
  await reopened.save();

  expect(await listSaved()).toEqual([]);
});

it('does not open a deleted photo', async () => {
  const { stores, photo } = await openStore();
  await stores.database.deletions.deleteMedia([photo.id]);
  const store = new AnnotateStore(stores, photo.id);

  await store.open();

  expect(store.state).toEqual({ status: 'unavailable' });
});
