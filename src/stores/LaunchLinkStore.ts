import { makeAutoObservable } from 'mobx';
import { logHandledError } from '../utils/logging';
import type { Services } from '../services/Services';
import type { Unsubscribe } from '../types/tasks';

const LIVE_VIEW_URL_PATTERN = /^otolog:\/\/live\/?([?#].*)?$/i;

type Dependencies = Pick<Services, 'systemControls'>;

/** Holds a voice or shortcut launch until the first-run screens are passed. */
export class LaunchLinkStore {
  isLiveViewRequested = false;

  constructor(private readonly dependencies: Dependencies) {
    makeAutoObservable<this, 'dependencies'>(
      this,
      { dependencies: false },
      { autoBind: true },
    );
  }

  start(): Unsubscribe {
    const { systemControls } = this.dependencies;
    systemControls.consumeLaunchUrl().then(this.handleUrl, logHandledError);
    return systemControls.addUrlListener(this.handleUrl);
  }

  clearRequest(): void {
    this.isLiveViewRequested = false;
  }

  private handleUrl(url: string | null): void {
    if (url !== null && LIVE_VIEW_URL_PATTERN.test(url)) {
      this.isLiveViewRequested = true;
    }
  }
}
