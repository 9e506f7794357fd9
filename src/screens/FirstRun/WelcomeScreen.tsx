import { ActionButton } from '../../components/ActionButton';
import { SafetyNotice } from '../../components/SafetyNotice';
import { ScreenLayout } from '../../components/ScreenLayout';
import { usePreferenceStore, useSnackbarStore } from '../../hooks/storeHooks';
import { FirstRunIntroduction } from './FirstRunIntroduction';
import type { JSX } from 'react';

export function WelcomeScreen(): JSX.Element {
  const preferenceStore = usePreferenceStore();
  const snackbarStore = useSnackbarStore();

  function acceptNotice(): void {
    void snackbarStore.runOrReport(
      'Couldn’t save your answer, so Otolog will ask again next time.',
      preferenceStore.acceptDisclaimer,
    );
  }

  return (
    <ScreenLayout
      footer={<ActionButton label="I understand" onPress={acceptNotice} />}
    >
      <FirstRunIntroduction
        title={'See clearly.\nKeep a record.'}
        message="Otolog shows your Wi-Fi otoscope’s picture and keeps your photos private on this phone."
      />
      <SafetyNotice title="Before you start" />
    </ScreenLayout>
  );
}
