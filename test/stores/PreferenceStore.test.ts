import {
  PREFERENCES_KEY,
  PreferenceStore,
} from '../../src/stores/PreferenceStore';
import { FakeKeyValueStorage } from '../fakes/FakeKeyValueStorage';

it('keeps a change across launches', async () => {
  const keyValueStorage = new FakeKeyValueStorage();
  await new PreferenceStore({ keyValueStorage }).update({ appearance: 'dark' });

  const relaunchedStore = new PreferenceStore({ keyValueStorage });
  await relaunchedStore.load();

  expect(relaunchedStore.values.appearance).toBe('dark');
});

it('replaces only an invalid stored value with its default', async () => {
  const keyValueStorage = new FakeKeyValueStorage();
  await keyValueStorage.setItem(
    PREFERENCES_KEY,
    JSON.stringify({ appearance: 'sepia', defaultSide: 'right' }),
  );
  const preferenceStore = new PreferenceStore({ keyValueStorage });

  await preferenceStore.load();

  expect(preferenceStore.values).toMatchObject({
    appearance: 'system',
    defaultSide: 'right',
  });
});
