import { useCallback, useEffect, useState } from 'react';
import type { Preview } from '../app/Preview';
import type { SimulatorSettings } from '../simulator/simulatorSettings';
import type { RefObject } from 'react';

/** The app changes switches too, for example by joining a network. */
const POLL_INTERVAL_MS = 500;

export interface PreviewSnapshot {
  preview: Preview;
  simulatorSettings: SimulatorSettings;
  /** False while the app page reloads; `preview` is then the previous one. */
  isRunning: boolean;
  refresh(): Promise<void>;
}

/** Returns the state of the app page in `frameRef`, once it has started. */
export function usePreviewSnapshot(
  frameRef: RefObject<HTMLIFrameElement | null>,
): PreviewSnapshot | undefined {
  const [state, setState] = useState<Omit<PreviewSnapshot, 'refresh'>>();

  const refresh = useCallback(async () => {
    const preview = frameRef.current?.contentWindow?.preview;
    if (!preview) {
      setState((previous) => previous && { ...previous, isRunning: false });
      return;
    }
    const simulatorSettings = await preview.relayClient.configureSimulator({});
    setState({ preview, simulatorSettings, isRunning: true });
  }, [frameRef]);

  useEffect(() => {
    const timer = setInterval(refresh, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [refresh]);

  return state && { ...state, refresh };
}
