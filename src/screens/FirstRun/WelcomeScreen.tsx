import { StyleSheet } from 'react-native';
import { ActionButton } from '../../components/buttons/ActionButton';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { SafetyNotice } from '../../components/SafetyNotice';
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
    <ScreenLayout>
      <FirstRunIntroduction
        title={'See clearly.\nKeep a record.'}
        message="Otolog shows your Wi-Fi otoscope’s picture and keeps your photos private on this phone."
      />
      <SafetyNotice title="Before you start" />
      {/* Not a footer: on a small screen the whole notice scrolls by first. */}
      <ActionButton
        label="I understand"
        onPress={acceptNotice}
        style={styles.accept}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  accept: { marginTop: 'auto' },
});
