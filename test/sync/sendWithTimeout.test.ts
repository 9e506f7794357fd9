import {
  sendWithTimeout,
  type RequestControls,
} from '../../src/sync/sendWithTimeout';
import { UnreachableError } from '../../src/sync/syncErrors';
import { CancelledError } from '../../src/utils/cancellation';

function startEndlessRequest(signal?: AbortSignal) {
  const send = jest.fn((_controls: RequestControls) => new Promise(() => {}));
  const failure = sendWithTimeout(send, signal).catch((error) => error);
  return { controls: send.mock.calls[0][0], failure };
}

beforeEach(() => jest.useFakeTimers());

it('aborts a request only after 15 s without progress', async () => {
  const { controls, failure } = startEndlessRequest();
  jest.advanceTimersByTime(14_000);
  controls.onProgress();
  jest.advanceTimersByTime(14_999);
  expect(controls.signal.aborted).toBe(false);

  jest.advanceTimersByTime(1);

  expect(controls.signal.aborted).toBe(true);
  expect(await failure).toBeInstanceOf(UnreachableError);
});

it('aborts a request when its caller cancels', async () => {
  const controller = new AbortController();
  const { controls, failure } = startEndlessRequest(controller.signal);

  controller.abort();

  expect(controls.signal.aborted).toBe(true);
  expect(await failure).toBeInstanceOf(CancelledError);
});
