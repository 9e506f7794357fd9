import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/metrics';
import { AppText } from '../AppText';
import { ActionButton } from '../buttons/ActionButton';
import { DialogCard } from './DialogCard';
import type { JSX, ReactNode } from 'react';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  /** `null` leaves only the confirm button, for a dialog that just informs. */
  cancelLabel?: string | null;
  onCancel: () => void;
  isDanger?: boolean;
  isConfirmDisabled?: boolean;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
}

/** Visible while mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  onConfirm,
  cancelLabel = 'Cancel',
  onCancel,
  isDanger = false,
  isConfirmDisabled,
  children,
}: ConfirmDialogProps): JSX.Element {
  return (
    <DialogCard title={title} onDismiss={onCancel}>
      <AppText tone="textMuted">{message}</AppText>
      {children}
      <View style={styles.buttons}>
        <ActionButton
          label={confirmLabel}
          variant={isDanger ? 'danger' : 'primary'}
          isDisabled={isConfirmDisabled}
          onPress={onConfirm}
        />
        {cancelLabel !== null && (
          <ActionButton
            label={cancelLabel}
            variant="secondary"
            onPress={onCancel}
          />
        )}
      </View>
    </DialogCard>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: space.sm, marginTop: space.xs },
});
