import { useEffect, useState } from 'react';

/** Returns a flag and its setter. The flag clears itself after `durationMs`. */
export function useTemporaryFlag(durationMs: number): [boolean, () => void] {
  const [isSet, setIsSet] = useState(false);

  useEffect(() => {
    if (!isSet) {
      return undefined;
    }
    const timeout = setTimeout(() => setIsSet(false), durationMs);
    return () => clearTimeout(timeout);
  }, [isSet, durationMs]);

  return [isSet, () => setIsSet(true)];
}
