import { useCallback, useEffect, useState } from 'react';
import type { Preview } from '../app/Preview';
import type { SimulatorSettings } from '../simulator/simulatorSettings';
import type { RefObject } from 'react';

/** The app changes switches too, for example by joining a network. */
const POLL_INTERVAL_MS = 500;

export interface PreviewSnapshot {
  preview: Preview;
  simulatorSettings: SimulatorSettings;
  refresh(): Promise<void>;
}

/** Returns the state of the app page in `frameRef`, once it has started. */
export function usePreviewSnapshot(
  frameRef: RefObject<HTMLIFrameElement | null>,
): PreviewSnapshot | undefined {
  const [state, setState] = useState<Omit<PreviewSnapshot, 'refresh'>>();

  const refresh = useCallback(async () => {
    const preview = frameRef.current?.contentWindow?.preview;
    if (preview) {
      const simulatorSettings = await preview.relayClient.configureSimulator(
        {},
      );
      setState({ preview, simulatorSettings });
    }
  }, [frameRef]);

  useEffect(() => {
    const timer = setInterval(refresh, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [refresh]);

  return state && { ...state, refresh };
}
