import { EventEmitter } from 'eventemitter3';
import { reaction } from 'mobx';
import { updateSettings } from './standInSettings';
import type { StandInSettings } from './standInSettings';
import type {
  HapticKind,
  SystemControls,
} from '../../src/services/SystemControls';
import type { Unsubscribe } from '../../src/types/tasks';

/** Records each call in a public field. */
export class StandInSystemControls implements SystemControls {
  isKeepAwakeEnabled = false;
  isSplashScreenHidden = false;
  readonly haptics: HapticKind[] = [];
  readonly openedUrls: string[] = [];
  private readonly events = new EventEmitter<{ url: [string] }>();

  constructor(private readonly settings: StandInSettings) {}

  /** Opens `url` in the running app, as a home screen shortcut does. */
  deliverUrl(url: string): void {
    this.events.emit('url', url);
  }

  setKeepAwake(isEnabled: boolean): void {
    this.isKeepAwakeEnabled = isEnabled;
  }

  triggerHaptic(kind: HapticKind): void {
    this.haptics.push(kind);
  }

  addForegroundListener(
    listener: (isForeground: boolean) => void,
  ): Unsubscribe {
    return reaction(
      () => this.settings.isForeground,
      (isForeground) => listener(isForeground),
    );
  }

  async consumeLaunchUrl(): Promise<string | null> {
    const { launchUrl } = this.settings;
    updateSettings(this.settings, { launchUrl: null });
    return launchUrl;
  }

  addUrlListener(listener: (url: string) => void): Unsubscribe {
    this.events.on('url', listener);
    return () => this.events.off('url', listener);
  }

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }

  async hideSplashScreen(): Promise<void> {
    this.isSplashScreenHidden = true;
  }
}
