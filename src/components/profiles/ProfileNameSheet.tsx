import { useProfileStore } from '../../hooks/storeHooks';
import { useProfileNameForm } from '../../hooks/useProfileNameForm';
import { ActionButton } from '../buttons/ActionButton';
import { TextField } from '../inputs/TextField';
import { BottomSheet } from '../modals/BottomSheet';
import type { Profile } from '../../types/records';
import type { JSX } from 'react';

interface ProfileNameSheetProps {
  /** The profile to rename. Without it the sheet adds a profile. */
  profile?: Profile;
  onClose: () => void;
}

export function ProfileNameSheet({
  profile,
  onClose,
}: ProfileNameSheetProps): JSX.Element {
  const profileStore = useProfileStore();
  const form = useProfileNameForm(profile?.name ?? '', async (name) => {
    await (profile
      ? profileStore.renameProfile(profile.id, name)
      : profileStore.createProfile(name));
    onClose();
  });
  return (
    <BottomSheet
      title={profile ? 'Rename profile' : 'New profile'}
      onClose={onClose}
      footer={
        <ActionButton
          label="Save"
          isBusy={form.isSaving}
          onPress={form.submitName}
        />
      }
    >
      <TextField {...form.fieldProps} />
    </BottomSheet>
  );
}
