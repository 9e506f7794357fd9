import { ActionButton } from '../../components/buttons/ActionButton';
import { TextButton } from '../../components/buttons/TextButton';
import { TextField } from '../../components/inputs/TextField';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { useBackupStore, useProfileStore } from '../../hooks/storeHooks';
import { useProfileNameForm } from '../../hooks/useProfileNameForm';
import { FirstRunIntroduction } from './FirstRunIntroduction';
import type { JSX } from 'react';

export function FirstProfileScreen(): JSX.Element {
  const form = useProfileNameForm('', useProfileStore().createProfile);
  const { pickAndRestoreBackup } = useBackupStore();
  return (
    <ScreenLayout>
      <FirstRunIntroduction
        title="Who is this for?"
        message="Photos and videos are filed under this name. You can change it later."
      />
      <TextField {...form.fieldProps} />
      <ActionButton
        label="Continue"
        isBusy={form.isSaving}
        onPress={form.submitName}
      />
      <TextButton label="Restore a backup" onPress={pickAndRestoreBackup} />
    </ScreenLayout>
  );
}
