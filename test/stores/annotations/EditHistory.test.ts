import { EditHistory } from '../../../src/stores/annotations/EditHistory';

function createHistory() {
  const history = new EditHistory(['initial']);
  history.push(['first']);
  history.push(['second']);
  return history;
}

it('undoes no further than the initial state, which is no change', () => {
  const history = createHistory();

  [1, 2, 3].forEach(history.undo);

  expect(history).toMatchObject({ state: ['initial'], hasChanges: false });
  expect(history.canUndo).toBe(false);
});

it('redoes no further than the latest state', () => {
  const history = createHistory();
  history.undo();

  [1, 2].forEach(history.redo);

  expect(history.state).toEqual(['second']);
});

it('drops the redo states after a new edit', () => {
  const history = createHistory();
  history.undo();

  history.push(['other']);

  expect(history.canRedo).toBe(false);
});

it('adds no step for an edit that changes nothing', () => {
  const history = new EditHistory(['initial']);

  history.push(['initial']);

  expect(history.canUndo).toBe(false);
});
