import { Timer } from '../utils/Timer';
import type { ControlMessage } from './controlMessages';

const RETRY_INTERVAL_MS = 100;

/** Repeats the latest request of one command until its reply arrives. */
export class RetriedRequest {
  private readonly timer = new Timer();
  private pendingId?: number;

  constructor(
    private readonly command: number,
    private readonly maxAttemptCount: number,
  ) {}

  start(requestId: number, sendRequest: () => void): void {
    this.pendingId = requestId;
    const sendAttempt = (attemptCount: number): void => {
      if (attemptCount < this.maxAttemptCount) {
        this.timer.start(RETRY_INTERVAL_MS, () =>
          sendAttempt(attemptCount + 1),
        );
      }
      sendRequest();
    };
    sendAttempt(1);
  }

  /** False for a late reply to an earlier request. */
  isAnsweredBy(reply: ControlMessage): boolean {
    return reply.command === this.command && reply.requestId === this.pendingId;
  }

  stop(): void {
    this.pendingId = undefined;
    this.timer.cancel();
  }
}
