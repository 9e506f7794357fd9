import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { TextButton } from '../../../components/buttons/TextButton';
import { Card } from '../../../components/layout/Card';
import { space } from '../../../theme/metrics';
import type { CheckTextStore } from '../../../stores/records/CheckTextStore';
import type { JSX } from 'react';

export const SaveFailureNotice = observer(function SaveFailureNotice({
  texts,
}: {
  texts: CheckTextStore;
}): JSX.Element | null {
  if (!texts.hasSaveFailed) {
    return null;
  }
  return (
    <Card style={styles.notice}>
      <AppText role="alert" tone="danger" style={styles.text}>
        Your text isn’t saved yet. Storage may be full.
      </AppText>
      <TextButton label="Try again" onPress={texts.save} />
    </Card>
  );
});

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.sm,
    paddingLeft: 14,
  },
  text: { flex: 1 },
});
