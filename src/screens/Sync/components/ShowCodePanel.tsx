import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ActionButton } from '../../../components/buttons/ActionButton';
import { Card } from '../../../components/layout/Card';
import { useDateFormatter } from '../../../hooks/storeHooks';
import { space } from '../../../theme/metrics';
import { RequestError } from './RequestError';
import type { LinkDeviceStore } from '../../../stores/sync/LinkDeviceStore';
import type { JSX } from 'react';

export const ShowCodePanel = observer(function ShowCodePanel({
  store,
}: {
  store: LinkDeviceStore;
}): JSX.Element {
  const dateFormatter = useDateFormatter();
  const { shownCode, hasCodeExpired, codeRequest } = store;

  if (!shownCode) {
    return (
      <Card style={styles.card}>
        <AppText isCentered>
          {hasCodeExpired
            ? 'That code has expired.'
            : 'A code works once, for 10 minutes. Whoever enters it can see and change all your records.'}
        </AppText>
        <RequestError request={codeRequest} />
        <ActionButton
          label={hasCodeExpired ? 'Get a new code' : 'Get a code'}
          icon="key-outline"
          isBusy={codeRequest.isRunning}
          onPress={store.createCode}
        />
      </Card>
    );
  }

  const { code, expiresAtMs } = shownCode;
  return (
    <Card style={styles.card}>
      <AppText
        aria-label={`Link code ${Array.from(code).join(' ')}`}
        role="heading"
        variant="display"
        selectable
        isCentered
        maxFontSizeMultiplier={1.2}
        style={styles.code}
      >
        {`${code.slice(0, 4)}-${code.slice(4)}`}
      </AppText>
      <AppText variant="captionStrong" tone="secondaryText" isCentered>
        Works once, until {dateFormatter.formatTime(expiresAtMs)}
      </AppText>
      <AppText tone="textMuted" isCentered>
        On the other device, turn on sync in Settings, then choose Link another
        device and Enter a code.
      </AppText>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.lg },
  code: { letterSpacing: 2, paddingTop: space.sm },
});
