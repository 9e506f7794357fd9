import { useEffect, useState } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 500;

interface SinglePressProps {
  isDisabled: boolean;
  onPress: () => void;
}

/** Returns the props of a control that ignores the second tap of a double tap. */
export function useSinglePress(onPress: () => void): SinglePressProps {
  const [isDisabled, setIsDisabled] = useState(false);

  useEffect(() => {
    if (!isDisabled) {
      return undefined;
    }
    const timer = setTimeout(
      () => setIsDisabled(false),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, [isDisabled]);

  return {
    isDisabled,
    onPress: () => {
      setIsDisabled(true);
      onPress();
    },
  };
}
