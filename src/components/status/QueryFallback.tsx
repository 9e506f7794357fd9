import { observer } from 'mobx-react-lite';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { space } from '../../theme/metrics';
import { ActionButton } from '../buttons/ActionButton';
import { StatusPanel } from './StatusPanel';
import type { JSX } from 'react';

interface QueryFallbackProps {
  query: { hasFailed: boolean; reload: () => void };
  /** Completes "Couldn't load …". */
  subject: string;
}

/** The loading or error state of a query that has no value yet. */
export const QueryFallback = observer(function QueryFallback({
  query,
  subject,
}: QueryFallbackProps): JSX.Element {
  const palette = usePalette();
  if (!query.hasFailed) {
    return (
      <ActivityIndicator
        accessible
        accessibilityLabel={`Loading ${subject}`}
        color={palette.textMuted}
        style={styles.spinner}
      />
    );
  }
  return (
    <StatusPanel
      icon="alert-outline"
      tone="warning"
      title={`Couldn’t load ${subject}`}
      message="Nothing was changed or removed."
      fillsSpace
    >
      <ActionButton
        label="Try again"
        variant="secondary"
        icon="refresh"
        onPress={query.reload}
      />
    </StatusPanel>
  );
});

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: space.xxl },
});
