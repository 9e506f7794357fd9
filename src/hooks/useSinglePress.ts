import { useTemporaryFlag } from './useTemporaryFlag';

const DOUBLE_TAP_INTERVAL_MS = 500;

interface SinglePressProps {
  isDisabled: boolean;
  onPress: () => void;
}

/** Returns the props of a control that ignores the second tap of a double tap. */
export function useSinglePress(onPress: () => void): SinglePressProps {
  const [isDisabled, disableBriefly] = useTemporaryFlag(DOUBLE_TAP_INTERVAL_MS);

  return {
    isDisabled,
    onPress: () => {
      disableBriefly();
      onPress();
    },
  };
}
