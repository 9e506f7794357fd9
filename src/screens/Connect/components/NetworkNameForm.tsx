import { useState, type JSX } from 'react';
import { ActionButton } from '../../../components/buttons/ActionButton';
import { TextField } from '../../../components/inputs/TextField';
import {
  isValidNetworkName,
  MAX_NETWORK_NAME_LENGTH,
  MIN_NETWORK_NAME_LENGTH,
} from '../../../stores/connection/WifiJoinStore';

const LENGTH_ERROR = `Type ${MIN_NETWORK_NAME_LENGTH} to ${MAX_NETWORK_NAME_LENGTH} characters of the name.`;

interface NetworkNameFormProps {
  isJoining: boolean;
  onJoin: (name: string) => void;
}

export function NetworkNameForm({
  isJoining,
  onJoin,
}: NetworkNameFormProps): JSX.Element {
  const [name, setName] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isValid = isValidNetworkName(name);

  function submitName(): void {
    setIsSubmitted(true);
    if (isValid) {
      onJoin(name.trim());
    }
  }

  return (
    <>
      <TextField
        label="Network name"
        placeholder="Its first letters are enough"
        value={name}
        onChangeText={setName}
        onSubmitEditing={submitName}
        errorMessage={isSubmitted && !isValid ? LENGTH_ERROR : undefined}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="join"
      />
      <ActionButton label="Join" isBusy={isJoining} onPress={submitName} />
    </>
  );
}
