import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Card } from '../layout/Card';
import { ModalLayer } from './ModalLayer';
import type { JSX, ReactNode } from 'react';

interface DialogCardProps {
  title: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** A titled card in the middle of the screen. Visible while mounted. */
export function DialogCard({
  title,
  onDismiss,
  children,
}: DialogCardProps): JSX.Element {
  return (
    <ModalLayer label={title} onDismiss={onDismiss} alignment="center">
      <Card style={styles.card}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          <AppText role="heading" variant="subheading">
            {title}
          </AppText>
          {children}
        </ScrollView>
      </Card>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '88%',
    maxWidth: 400,
    maxHeight: '86%',
    flexShrink: 1,
    borderRadius: 20,
  },
  content: { gap: space.md, padding: 20 },
});
