import { TaskStore } from '../../src/stores/TaskStore';
import { CancelledError } from '../../src/utils/cancellation';

function waitForAbort({ signal }) {
  return new Promise((_resolve, reject) =>
    signal.addEventListener('abort', () => reject(new Error('aborted'))),
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('shows no dialog for a task that ends at once', async () => {
  const taskStore = new TaskStore();

  await taskStore.run('Moving…', async () => {});
  jest.runAllTimers();

  expect(taskStore.visibleTitle).toBeNull();
});

it('shows the dialog for a task that keeps running', () => {
  const taskStore = new TaskStore();

  void taskStore.run('Moving…', waitForAbort);
  jest.runAllTimers();

  expect(taskStore.visibleTitle).toBe('Moving…');
});

it('reports any failure after Cancel as a cancellation', async () => {
  const taskStore = new TaskStore();
  const result = taskStore.run('Moving…', waitForAbort);

  taskStore.cancel();

  await expect(result).rejects.toThrow(CancelledError);
});

it('does not start a second task while one runs', async () => {
  const taskStore = new TaskStore();
  const secondTask = jest.fn();
  void taskStore.run('Moving…', waitForAbort);

  await expect(taskStore.run('Moving…', secondTask)).rejects.toThrow(
    CancelledError,
  );

  expect(secondTask).not.toHaveBeenCalled();
});

it('offers no Cancel while an atomic task runs', async () => {
  const taskStore = new TaskStore();

  const result = taskStore.runAtomic('Moving…', async () => {});

  expect(taskStore.isCancellable).toBe(false);
  await result;
  expect(taskStore.isCancellable).toBe(true);
});
