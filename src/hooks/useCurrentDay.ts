import dayjs from 'dayjs';
import { useEffect, useState } from 'react';
import { Timer } from '../utils/Timer';
import { useAppStores } from './useAppStores';

function getStartOfDayMs(): number {
  return dayjs().startOf('day').valueOf();
}

/** Returns the start of today, updated at midnight and in the foreground. */
export function useCurrentDay(): number {
  const { systemControls } = useAppStores();
  const [startOfDayMs, setStartOfDayMs] = useState(getStartOfDayMs);

  useEffect(() => {
    const midnightTimer = new Timer();
    function updateDay(): void {
      setStartOfDayMs(getStartOfDayMs());
      midnightTimer.start(dayjs().endOf('day').diff() + 1, updateDay);
    }
    updateDay();
    const unsubscribe = systemControls.addForegroundListener(updateDay);
    return () => {
      unsubscribe();
      midnightTimer.cancel();
    };
  }, [systemControls]);

  return startOfDayMs;
}
