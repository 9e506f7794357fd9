import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { ActionButton } from '../../../components/buttons/ActionButton';
import { usePlusFeature } from '../../../hooks/usePlusFeature';
import type { CheckDetailStore } from '../../../stores/records/CheckDetailStore';
import type { Check } from '../../../types/records';
import type { JSX } from 'react';

/** Below this width, relative to the text size, the icons do not fit. */
const MIN_WIDTH_WITH_ICONS = 360;

export const CheckFooter = observer(function CheckFooter({
  store,
  check: { id: checkId, profileId },
}: {
  store: CheckDetailStore;
  check: Check;
}): JSX.Element {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const hasIcons = width / fontScale >= MIN_WIDTH_WITH_ICONS;
  const compareProps = usePlusFeature('comparison', () =>
    navigation.navigate('Compare', { profileId, checkId, side: store.side }),
  );
  const reportProps = usePlusFeature('report', async () => {
    await store.texts.save();
    navigation.navigate('Report', { checkId });
  });
  return (
    <>
      <ActionButton
        label="Compare"
        icon={hasIcons ? 'compare-horizontal' : undefined}
        variant="secondary"
        style={styles.button}
        {...compareProps}
      />
      <ActionButton
        label="Report"
        icon={hasIcons ? 'file-document-outline' : undefined}
        variant="secondary"
        style={styles.button}
        {...reportProps}
      />
    </>
  );
});

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1 },
});
