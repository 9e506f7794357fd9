import { useState } from 'react';
import { MAX_PROFILE_NAME_LENGTH } from '../types/limits';
import { profileNameSchema } from '../types/schemas';
import { logHandledError } from '../utils/logging';
import type { TextFieldProps } from '../components/inputs/TextField';

interface ProfileNameForm {
  fieldProps: TextFieldProps;
  isSaving: boolean;
  submitName: () => Promise<void>;
}

/** Validates a profile's name and passes it to `saveName`. */
export function useProfileNameForm(
  initialName: string,
  saveName: (name: string) => Promise<unknown>,
): ProfileNameForm {
  const [name, setName] = useState(initialName);
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isSaving, setIsSaving] = useState(false);

  async function submitName(): Promise<void> {
    const result = profileNameSchema.safeParse(name);
    setErrorMessage(result.error?.issues[0].message);
    if (!result.success || isSaving) {
      return;
    }
    setIsSaving(true);
    try {
      await saveName(result.data);
    } catch (error) {
      logHandledError(error);
      setErrorMessage(
        'Couldn’t save the profile. Check your free storage and try again.',
      );
    } finally {
      setIsSaving(false);
    }
  }

  const fieldProps: TextFieldProps = {
    label: 'Name',
    placeholder: 'First name',
    value: name,
    characterLimit: MAX_PROFILE_NAME_LENGTH,
    errorMessage,
    autoFocus: true,
    autoCapitalize: 'words',
    autoCorrect: false,
    returnKeyType: 'done',
    onChangeText: (text) => {
      setName(text);
      setErrorMessage(undefined);
    },
    onSubmitEditing: submitName,
  };
  return { fieldProps, isSaving, submitName };
}
