import { LiveQuery } from '../../../src/stores/queries/LiveQuery';
import {
  AUTOSAVE_DELAY_MS,
  CheckTextStore,
} from '../../../src/stores/records/CheckTextStore';
import { advanceTime } from '../../support/advanceTime';
import { observeValues, setUpRecords } from './setUpRecords';

const TOO_LONG_TEXT = 'é👂'.repeat(1001);

async function setUpTexts() {
  const records = await setUpRecords();
  const { stores, database, check } = records;
  const readCheck = () => database.checks.get(check.id);
  async function openTexts() {
    const query = new LiveQuery(database, readCheck);
    const texts = new CheckTextStore(stores, check.id, query);
    texts.start();
    await observeValues(() => query.value);
    return texts;
  }
  return { ...records, readCheck, openTexts, texts: await openTexts() };
}

const waitForAutosave = () => jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS);

it.each(['Zoë 👨‍👩‍👧', 'أذن يمنى – right', `"It's full" a/b\\c; DROP TABLE media`])(
  'saves %s unchanged',
  async (text) => {
    const { texts, readCheck } = await setUpTexts();

    texts.setText('title', text);
    texts.setText('notes', text);
    await waitForAutosave();

    expect(await readCheck()).toMatchObject({ title: text, notes: text });
    expect(texts.hasUnsavedText).toBe(false);
  },
);

it('saves during typing that never pauses', async () => {
  const { texts, readCheck } = await setUpTexts();

  for (const text of ['a', 'ab', 'abc']) {
    texts.setText('notes', text);
    await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS * 0.6);
  }

  expect((await readCheck())?.notes).toBe('ab');
});

it('keeps the trailing space of a title that is being typed', async () => {
  const { texts } = await setUpTexts();

  texts.setText('title', 'After ');
  await waitForAutosave();

  expect(texts.getText('title')).toBe('After ');
});

it('saves at once when the app moves to the background', async () => {
  const { stores, texts, readCheck } = await setUpTexts();

  texts.setText('details', 'Feels full');
  stores.configure({ isForeground: false });
  await advanceTime();

  expect((await readCheck())?.details).toBe('Feels full');
});

it('keeps over-limit text with its error and saves other fields', async () => {
  const { texts, readCheck } = await setUpTexts();

  texts.setText('notes', TOO_LONG_TEXT);
  texts.setText('details', 'Feels full');
  await waitForAutosave();

  expect(texts.getText('notes')).toBe(TOO_LONG_TEXT);
  expect(texts.getErrorMessage('notes')).toBe('Use 2,000 characters or fewer.');
  expect(await readCheck()).toMatchObject({ notes: '', details: 'Feels full' });
});

it('shows over-limit text again after the process has ended', async () => {
  const { texts, openTexts } = await setUpTexts();
  texts.setText('notes', TOO_LONG_TEXT);
  await waitForAutosave();

  const reopenedTexts = await openTexts();

  expect(reopenedTexts.getText('notes')).toBe(TOO_LONG_TEXT);
});

it('leaves no copy of discarded text', async () => {
  const { stores, texts } = await setUpTexts();
  texts.setText('notes', TOO_LONG_TEXT);
  await waitForAutosave();

  await texts.discardUnsavedText();

  expect(texts.getText('notes')).toBe('');
  expect(stores.fileStorage.listFilePaths('/media')).toEqual([]);
});

it('merges typed text with an update that arrives during typing', async () => {
  const { database, check, texts, readCheck } = await setUpTexts();

  texts.setText('notes', 'Typed here');
  await database.checks.update(check.id, { title: 'Remote', notes: 'Remote' });
  await waitForAutosave();

  expect(await readCheck()).toMatchObject({
    title: 'Remote',
    notes: 'Typed here',
  });
  expect(texts.getText('notes')).toBe('Typed here');
});

it('shows an update that arrives after its own save', async () => {
  const { database, check, texts } = await setUpTexts();
  texts.setText('notes', 'Typed here');
  await waitForAutosave();

  await database.checks.update(check.id, { notes: 'Remote' });
  await advanceTime();

  expect(texts.getText('notes')).toBe('Remote');
});

it('keeps text that is typed while a save is running', async () => {
  const { texts, readCheck } = await setUpTexts();
  texts.setText('notes', 'a');
  const saving = texts.save();
  await Promise.resolve();

  texts.setText('notes', 'ab');
  await saving;
  await waitForAutosave();

  expect((await readCheck())?.notes).toBe('ab');
});

it('reports a failed save and saves the text on a retry', async () => {
  const { stores, texts, readCheck } = await setUpTexts();
  stores.configure({ isFailingDatabaseWrites: true });
  texts.setText('notes', 'Typed here');
  await waitForAutosave();
  expect(texts.hasSaveFailed).toBe(true);

  stores.configure({ isFailingDatabaseWrites: false });
  await texts.save();

  expect(texts.hasSaveFailed).toBe(false);
  expect((await readCheck())?.notes).toBe('Typed here');
});
