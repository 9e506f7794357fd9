import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/buttons/ActionButton';
import { LeaveOtoscopeWifiLink } from '../../../components/LeaveOtoscopeWifiLink';
import { usePlusFeature } from '../../../hooks/usePlusFeature';
import type { ReportStore } from '../../../stores/report/ReportStore';
import type { JSX } from 'react';

export const ReportFooter = observer(function ReportFooter({
  store,
}: {
  store: ReportStore;
}): JSX.Element {
  return (
    <View style={styles.footer}>
      <ActionButton
        label="Create and share PDF"
        icon="share-variant-outline"
        isDisabled={store.selection.request === null}
        {...usePlusFeature('report', store.share)}
      />
      <LeaveOtoscopeWifiLink />
    </View>
  );
});

const styles = StyleSheet.create({
  footer: { flex: 1 },
});
