import { AppState, Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { trigger } from 'react-native-haptic-feedback';
import { shareNativeListener } from './nativeEvents';
import type { NativeApplication } from '../../modules/otolog-native/src/NativeApplication.nitro';
import type { HapticKind, SystemControls } from '../services/SystemControls';
import type { Unsubscribe } from '../types/tasks';

const HAPTIC_TYPES = {
  capture: 'impactMedium',
  selection: 'selection',
  warning: 'notificationWarning',
} as const satisfies Record<HapticKind, string>;

function addForegroundListener(
  listener: (isForeground: boolean) => void,
): Unsubscribe {
  let wasForeground = AppState.currentState !== 'background';
  const subscription = AppState.addEventListener('change', (state) => {
    const isForeground = state === 'active';
    // iOS is inactive under a system prompt and between the other two states.
    if (state !== 'inactive' && isForeground !== wasForeground) {
      wasForeground = isForeground;
      listener(isForeground);
    }
  });
  return () => subscription.remove();
}

export function createNativeSystemControls(
  application: Pick<
    NativeApplication,
    'consumePendingUrl' | 'setKeepAwake' | 'setPendingUrlListener'
  >,
): SystemControls {
  const addPendingUrlListener = shareNativeListener((listener) =>
    application.setPendingUrlListener(listener),
  );
  let hasConsumedLaunchUrl = false;

  return {
    setKeepAwake: (isEnabled) => application.setKeepAwake(isEnabled),
    triggerHaptic: (kind) => trigger(HAPTIC_TYPES[kind]),
    addForegroundListener,

    async consumeLaunchUrl() {
      hasConsumedLaunchUrl = true;
      return application.consumePendingUrl() ?? null;
    },

    addUrlListener(listener) {
      function deliverPendingUrl(): void {
        const url = application.consumePendingUrl();
        if (url) {
          listener(url);
        }
      }
      // An App Intent can run between `consumeLaunchUrl` and this call.
      if (hasConsumedLaunchUrl) {
        deliverPendingUrl();
      }
      return addPendingUrlListener(deliverPendingUrl);
    },

    async openUrl(url) {
      await Linking.openURL(url);
    },
    hideSplashScreen: () => BootSplash.hide({ fade: true }),
  };
}
