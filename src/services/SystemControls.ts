import type { Unsubscribe } from '../types/tasks';

export type HapticKind = 'capture' | 'selection' | 'warning';

export interface SystemControls {
  setKeepAwake(isEnabled: boolean): void;
  triggerHaptic(kind: HapticKind): void;
  /** Reports moves to and from the background; system prompts do not count. */
  addForegroundListener(listener: (isForeground: boolean) => void): Unsubscribe;
  /** Returns the `otolog://` URL that started the app, once. */
  consumeLaunchUrl(): Promise<string | null>;
  addUrlListener(listener: (url: string) => void): Unsubscribe;
  openUrl(url: string): Promise<void>;
  hideSplashScreen(): Promise<void>;
}
