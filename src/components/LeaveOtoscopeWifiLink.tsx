import { observer } from 'mobx-react-lite';
import { useEffect, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useConnectionStore, useSnackbarStore } from '../hooks/storeHooks';
import { AppText } from './AppText';
import { TextButton } from './buttons/TextButton';

/** For actions that need the internet. Renders nothing on any other network. */
export const LeaveOtoscopeWifiLink = observer(
  function LeaveOtoscopeWifiLink(): JSX.Element | null {
    const { isOnOtoscopeNetwork, refreshWifiStatus, leaveOtoscopeNetwork } =
      useConnectionStore();
    const { runOrReport } = useSnackbarStore();

    useEffect(() => {
      void refreshWifiStatus();
    }, [refreshWifiStatus]);

    if (!isOnOtoscopeNetwork) {
      return null;
    }
    return (
      <View style={styles.line}>
        <AppText variant="caption" tone="textMuted">
          Need the internet?
        </AppText>
        <TextButton
          label="Leave otoscope Wi-Fi"
          onPress={() =>
            runOrReport(
              'Couldn’t leave the network. Choose another one in Wi-Fi settings.',
              leaveOtoscopeNetwork,
            )
          }
        />
      </View>
    );
  },
);

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
