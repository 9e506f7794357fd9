import dayjs from 'dayjs';
import { useEffect, useState } from 'react';
import { useAppStores } from './useAppStores';

function getStartOfDayMs(): number {
  return dayjs().startOf('day').valueOf();
}

/** Returns the start of today, updated at midnight and in the foreground. */
export function useCurrentDay(): number {
  const { systemControls } = useAppStores();
  const [startOfDayMs, setStartOfDayMs] = useState(getStartOfDayMs);

  useEffect(() => {
    let midnightTimer: ReturnType<typeof setTimeout> | undefined;
    function updateDay(): void {
      setStartOfDayMs(getStartOfDayMs());
      clearTimeout(midnightTimer);
      midnightTimer = setTimeout(updateDay, dayjs().endOf('day').diff() + 1);
    }
    updateDay();
    const unsubscribe = systemControls.addForegroundListener(updateDay);
    return () => {
      unsubscribe();
      clearTimeout(midnightTimer);
    };
  }, [systemControls]);

  return startOfDayMs;
}
