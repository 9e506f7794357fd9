import { useFocusEffect } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useState, type JSX } from 'react';
import {
  ActionButton,
  type ActionButtonProps,
} from '../../components/ActionButton';
import { HeaderBar } from '../../components/HeaderBar';
import { ScreenLayout } from '../../components/ScreenLayout';
import { StatusPanel } from '../../components/StatusPanel';
import { useConnectionStore } from '../../hooks/storeHooks';
import { CheckResult } from './components/CheckResult';
import { CheckStepList } from './components/CheckStepList';
import { JoinSheet } from './components/JoinSheet';
import { describeResult, type ConnectAction } from './describeResult';
import { useSettingsLinks } from './useSettingsLinks';
import type { ScreenProps } from '../../navigation/routes';

export const ConnectScreen = observer(function ConnectScreen({
  navigation,
  route,
}: ScreenProps<'Connect'>): JSX.Element {
  const { result, step, runCheck, startChecking } = useConnectionStore();
  const { openAppSettings } = useSettingsLinks();
  const [isJoinSheetOpen, setIsJoinSheetOpen] = useState(false);

  useFocusEffect(startChecking);

  const buttons: Record<ConnectAction, ActionButtonProps> = {
    openLiveView: {
      label: 'Open Live View',
      icon: 'camera-iris',
      onPress: () =>
        navigation.replace('LiveView', route.params.liveView ?? {}),
    },
    join: {
      label: 'Join otoscope Wi-Fi',
      icon: 'wifi',
      onPress: () => setIsJoinSheetOpen(true),
    },
    checkAgain: { label: 'Check again', onPress: runCheck },
    openSettings: {
      label: 'Open Settings',
      icon: 'cog-outline',
      onPress: openAppSettings,
    },
  };
  const actions: ConnectAction[] = result
    ? describeResult(result).actions
    : ['join'];

  return (
    <ScreenLayout
      header={<HeaderBar title="Connect" />}
      footer={actions.map((action, actionIndex) => (
        <ActionButton
          key={action}
          variant={result && actionIndex === 0 ? 'primary' : 'secondary'}
          {...buttons[action]}
        />
      ))}
    >
      {result ? (
        <CheckResult result={result} />
      ) : (
        <>
          <StatusPanel
            icon="wifi"
            title="Checking your otoscope"
            message="It needs to be switched on, with this phone on its Wi-Fi."
          />
          <CheckStepList runningStep={step} />
        </>
      )}
      {isJoinSheetOpen && (
        <JoinSheet onClose={() => setIsJoinSheetOpen(false)} />
      )}
    </ScreenLayout>
  );
});
