import { Platform } from 'react-native';
import { isolateText } from '../../utils/formatting';
import type { IconName } from '../../components/AppIcon';
import type { ConnectionResult } from '../../otoscope/checkConnection';

export type ConnectAction =
  | 'openLiveView'
  | 'join'
  | 'checkAgain'
  | 'openAppSettings'
  | 'openNetworkSettings';

interface Advice {
  title: string;
  subtitle?: string;
}

export interface ResultDescription {
  icon: IconName;
  title: string;
  message: string;
  advice: Advice[];
  /** The first is the primary action. */
  actions: ConnectAction[];
}

const JOIN_ADVICE: Advice = {
  title: 'Join its Wi-Fi',
  subtitle: 'The name often starts with Soulear or Suear.',
};
const RETURN_ADVICE: Advice = {
  title: 'Come back',
  subtitle: 'Otolog checks again by itself.',
};

function describeWrongNetwork(
  isWifiConnected: boolean,
  ssid: string | null,
): string {
  if (!isWifiConnected) {
    return 'This phone isn’t on Wi-Fi. The otoscope makes a Wi-Fi network of its own.';
  }
  const network =
    ssid === null ? 'another Wi-Fi network' : `“${isolateText(ssid)}”`;
  return `This phone is on ${network}, and no otoscope answered there.`;
}

export function describeResult(result: ConnectionResult): ResultDescription {
  switch (result.kind) {
    case 'compatible':
      return {
        icon: 'check-bold',
        title: 'Compatible',
        message: 'Your otoscope works with Otolog.',
        advice: [],
        actions: ['openLiveView'],
      };
    case 'wrongNetwork':
      return {
        icon: 'wifi-off',
        title: 'Wrong network',
        message: describeWrongNetwork(result.isWifiConnected, result.ssid),
        advice: [
          {
            title: 'Switch the otoscope on',
            subtitle: 'Unplug its charging cable first.',
          },
          JOIN_ADVICE,
          { title: 'Come back and check again' },
        ],
        actions: ['join', 'checkAgain'],
      };
    case 'noResponse':
      return {
        icon: 'access-point-off',
        title: 'No response',
        message: 'No otoscope answered on this network.',
        advice: [
          {
            title: 'Unplug its charging cable',
            subtitle: 'Its Wi-Fi is off while it charges.',
          },
          { title: 'Switch it off and on again' },
          JOIN_ADVICE,
        ],
        actions: ['join', 'checkAgain'],
      };
    case 'noFrame':
      return {
        icon: 'image-off-outline',
        title: 'No picture',
        message: 'The otoscope answered, but sent no picture.',
        advice: [
          {
            title: 'Close other otoscope apps',
            subtitle: 'On other phones and tablets too.',
          },
          { title: 'Switch the otoscope off and on again' },
        ],
        actions: ['checkAgain'],
      };
    case 'unsupportedProtocol':
      return {
        icon: 'link-variant-off',
        title: 'Unsupported protocol',
        message: `${
          result.familyName === null
            ? 'This device answered in a way that Otolog can’t read.'
            : `This otoscope uses the ${result.familyName} protocol, which Otolog can’t read.`
        } Compatibility depends on the protocol, not the brand.`,
        advice: [
          {
            title: 'Use its own app for pictures',
            subtitle: 'You can import them into a Check here.',
          },
          {
            title: 'Or try another otoscope',
            subtitle:
              'Look for one that comes with the Suear, Soulear, AiSee or LMECHN app.',
          },
        ],
        actions: ['join', 'checkAgain'],
      };
    case 'permissionDenied':
      return {
        icon: 'shield-lock-outline',
        title: 'Allow local network access',
        message:
          'The otoscope sends its picture straight to this phone, so Otolog needs access to the local network.',
        advice: [
          { title: 'Open Settings' },
          {
            title:
              Platform.OS === 'android'
                ? 'Allow Nearby devices, under Permissions'
                : 'Switch on Local Network',
          },
          RETURN_ADVICE,
        ],
        actions: ['openAppSettings', 'checkAgain'],
      };
    case 'vpnBlocked':
      return {
        icon: 'shield-alert-outline',
        title: 'Blocked by a VPN',
        message:
          'The VPN on this phone keeps Otolog from reaching devices on Wi-Fi.',
        advice: [
          {
            title: 'Pause the VPN',
            subtitle: 'In its app, or in Settings under Network.',
          },
          RETURN_ADVICE,
        ],
        actions: ['openNetworkSettings', 'checkAgain'],
      };
  }
}
