import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/layout/Card';
import { space } from '../../../theme/metrics';
import type { OtoscopeIdentity } from '../../../otoscope/identity';
import type { JSX } from 'react';

export function DeviceCard({
  identity,
}: {
  identity: OtoscopeIdentity;
}): JSX.Element {
  const { model, firmware, ssid, batteryPercent } = identity;
  const rows = [
    ['Model', model],
    ['Firmware', firmware],
    ['Wi-Fi', ssid],
    ['Battery', batteryPercent === null ? '' : `${batteryPercent}%`],
  ].filter(([, value]) => value !== '');

  return (
    <Card style={styles.card}>
      {rows.map(([label, value]) => (
        <View key={label} accessible style={styles.row}>
          <AppText tone="textMuted">{label}</AppText>
          <AppText selectable variant="label" style={styles.value}>
            {value}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: 14 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  value: { flexShrink: 1 },
});
