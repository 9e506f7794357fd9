import { Timer } from '../utils/Timer';
import { START_FORMS } from './controlMessages';
import type { StartForm } from './controlMessages';
import type { StartRequestHistory } from './StartRequestHistory';

const VIDEO_TIMEOUT_MS = 1000;

interface VideoStarterOptions {
  history: StartRequestHistory;
  requestIdentity: () => void;
  requestStart: (form: StartForm) => void;
}

/**
 * Decides when one session sends a start request, and in which form. Each one
 * follows an identity reply, so that only an otoscope ever receives it.
 */
export class VideoStarter {
  private readonly timer = new Timer();
  private isStartDue = true;
  private lastForm?: StartForm;
  private hasFormWorked = false;

  constructor(private readonly options: VideoStarterOptions) {}

  handleIdentity(): void {
    if (!this.isStartDue) {
      return;
    }
    this.isStartDue = false;
    const delayMs = this.options.history.getDelayMs();
    if (delayMs > 0) {
      this.timer.start(delayMs, () => this.sendStartRequest());
    } else {
      this.sendStartRequest();
    }
  }

  handleVideo(): void {
    if (!this.lastForm) {
      return;
    }
    this.hasFormWorked = true;
    this.options.history.recordWorkingForm(this.lastForm);
    this.isStartDue = false;
    this.startVideoTimeout();
  }

  stop(): void {
    this.timer.cancel();
  }

  private sendStartRequest(): void {
    this.lastForm = this.selectForm();
    this.options.history.recordRequest();
    this.startVideoTimeout();
    this.options.requestStart(this.lastForm);
  }

  private selectForm(): StartForm {
    if (!this.lastForm || this.hasFormWorked) {
      return this.options.history.workingForm;
    }
    const nextIndex = START_FORMS.indexOf(this.lastForm) + 1;
    return START_FORMS[nextIndex % START_FORMS.length];
  }

  private startVideoTimeout(): void {
    this.timer.start(VIDEO_TIMEOUT_MS, () => {
      this.isStartDue = true;
      this.options.requestIdentity();
    });
  }
}
