import { observer } from 'mobx-react-lite';
import { useEffect, useState, type JSX } from 'react';
import { AppText } from '../../../components/AppText';
import { ActionButton } from '../../../components/buttons/ActionButton';
import { BottomSheet } from '../../../components/modals/BottomSheet';
import { useConnectionStore } from '../../../hooks/storeHooks';
import { useSettingsLinks } from '../useSettingsLinks';
import { NetworkList } from './NetworkList';
import { NetworkNameForm } from './NetworkNameForm';
import type { JoinFailureReason } from '../../../stores/connection/WifiJoinStore';

const FAILURE_MESSAGES: Record<JoinFailureReason, string> = {
  cancelled:
    'The request to join was cancelled. Choose the network again when you’re ready.',
  notFound:
    'That network wasn’t found. Check that the otoscope is on and close by.',
  permissionDenied:
    'Android lists Wi-Fi networks only for apps with the location permission. Otolog never reads your location. Allow it, or join in Wi-Fi settings.',
  locationOff:
    'Android lists Wi-Fi networks only while Location is on. Switch it on, or join in Wi-Fi settings.',
  wifiOff: 'Wi-Fi is off. Switch it on in Wi-Fi settings.',
  failed: 'That didn’t work. Try again, or join in Wi-Fi settings.',
};

export const JoinSheet = observer(function JoinSheet({
  onJoined,
  onClose,
}: {
  onJoined: () => void;
  onClose: () => void;
}): JSX.Element {
  const { wifiJoin } = useConnectionStore();
  const { openAppSettings, openWifiSettings } = useSettingsLinks();
  const [isTypingName, setIsTypingName] = useState(false);
  const { failureReason } = wifiJoin;

  useEffect(() => {
    void wifiJoin.findNetworks();
  }, [wifiJoin]);

  async function joinNetwork(name: string): Promise<void> {
    if (await wifiJoin.joinNetwork(name)) {
      onClose();
      onJoined();
    }
  }

  /** The sheet would be out of date on the return from Settings. */
  function closeAndOpen(openSettings: () => void): void {
    onClose();
    openSettings();
  }

  return (
    <BottomSheet
      title="Join otoscope Wi-Fi"
      onClose={onClose}
      footer={
        <>
          {failureReason !== null && (
            <AppText role="alert" tone="danger" maxFontSizeMultiplier={1.5}>
              {FAILURE_MESSAGES[failureReason]}
            </AppText>
          )}
          {failureReason === 'permissionDenied' && (
            <ActionButton
              label="Allow in Settings"
              onPress={() => closeAndOpen(openAppSettings)}
            />
          )}
          <ActionButton
            label="Open Wi-Fi settings"
            variant="secondary"
            icon="cog-outline"
            onPress={() => closeAndOpen(openWifiSettings)}
          />
          {!wifiJoin.canScan && (
            <AppText
              variant="caption"
              tone="textMuted"
              isCentered
              maxFontSizeMultiplier={1.5}
            >
              Wi-Fi is on the first page of Settings.
            </AppText>
          )}
        </>
      }
    >
      <AppText tone="textMuted">Unplug the otoscope and switch it on.</AppText>
      {isTypingName ? (
        <NetworkNameForm
          isJoining={wifiJoin.pendingName !== null}
          onJoin={joinNetwork}
        />
      ) : (
        <NetworkList
          onJoin={joinNetwork}
          onTypeName={() => setIsTypingName(true)}
        />
      )}
    </BottomSheet>
  );
});
