import { useConnectionStore, useSnackbarStore } from '../../hooks/storeHooks';

const FAILURE_TEXT = 'Couldn’t open Settings. Open it from your home screen.';

interface SettingsLinks {
  openAppSettings: () => void;
  openWifiSettings: () => void;
}

export function useSettingsLinks(): SettingsLinks {
  const { openAppSettings, wifiJoin } = useConnectionStore();
  const { runOrReport } = useSnackbarStore();
  return {
    openAppSettings: () => runOrReport(FAILURE_TEXT, openAppSettings),
    openWifiSettings: () =>
      runOrReport(FAILURE_TEXT, wifiJoin.openWifiSettings),
  };
}
