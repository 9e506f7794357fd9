import { useFocusEffect } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ActionButton,
  type ActionButtonProps,
} from '../../components/buttons/ActionButton';
import { HeaderBar } from '../../components/layout/HeaderBar';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { StatusPanel } from '../../components/status/StatusPanel';
import { useConnectionStore } from '../../hooks/storeHooks';
import { useIsLandscape } from '../../hooks/windowHooks';
import { space } from '../../theme/metrics';
import { ConnectionResultPanel } from './components/ConnectionResultPanel';
import { ConnectionStepList } from './components/ConnectionStepList';
import { JoinSheet } from './components/JoinSheet';
import { describeResult, type ConnectAction } from './describeResult';
import { useSettingsLinks } from './useSettingsLinks';
import type { ScreenProps } from '../../navigation/routes';

const SETTINGS_BUTTON = {
  label: 'Open Settings',
  icon: 'cog-outline',
} as const;

export const ConnectScreen = observer(function ConnectScreen({
  navigation,
  route,
}: ScreenProps<'Connect'>): JSX.Element {
  const { result, step, runCheck, startChecking } = useConnectionStore();
  const { openAppSettings, openWifiSettings } = useSettingsLinks();
  const [isJoinSheetOpen, setIsJoinSheetOpen] = useState(false);

  const isLandscape = useIsLandscape();

  useFocusEffect(startChecking);
  useEffect(() => {
    if (result?.kind === 'compatible') {
      setIsJoinSheetOpen(false);
    }
  }, [result]);

  const buttons: Record<ConnectAction, ActionButtonProps> = {
    openLiveView: {
      label: 'Open Live View',
      icon: 'camera-iris',
      onPress: () =>
        navigation.popTo('LiveView', route.params.liveView ?? {}, {
          merge: true,
        }),
    },
    join: {
      label: 'Join otoscope Wi-Fi',
      icon: 'wifi',
      onPress: () => setIsJoinSheetOpen(true),
    },
    checkAgain: { label: 'Check again', onPress: runCheck },
    openAppSettings: { ...SETTINGS_BUTTON, onPress: openAppSettings },
    openNetworkSettings: { ...SETTINGS_BUTTON, onPress: openWifiSettings },
  };
  const actions: ConnectAction[] = result
    ? describeResult(result).actions
    : ['join'];

  return (
    <ScreenLayout
      header={<HeaderBar title="Connect" />}
      footer={
        <View style={[styles.buttons, isLandscape && styles.buttonRow]}>
          {actions.map((action, actionIndex) => (
            <ActionButton
              key={action}
              variant={result && actionIndex === 0 ? 'primary' : 'secondary'}
              style={isLandscape && styles.rowButton}
              {...buttons[action]}
            />
          ))}
        </View>
      }
    >
      {result ? (
        <ConnectionResultPanel result={result} />
      ) : (
        <>
          <StatusPanel
            icon="wifi"
            title="Checking your otoscope"
            message="It needs to be switched on, with this phone on its Wi-Fi."
          />
          <ConnectionStepList runningStep={step} />
        </>
      )}
      {isJoinSheetOpen && (
        <JoinSheet
          onJoined={runCheck}
          onClose={() => setIsJoinSheetOpen(false)}
        />
      )}
    </ScreenLayout>
  );
});

const styles = StyleSheet.create({
  buttons: { gap: space.sm },
  buttonRow: { flexDirection: 'row-reverse' },
  rowButton: { flex: 1 },
});
