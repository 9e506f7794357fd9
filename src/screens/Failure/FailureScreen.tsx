import { AppText } from '../../components/AppText';
import { ActionButton } from '../../components/buttons/ActionButton';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { StatusPanel } from '../../components/status/StatusPanel';
import type { JSX } from 'react';

const TEXTS_BY_KIND = {
  crash: {
    title: 'Something went wrong',
    message:
      'Your photos, videos and notes are still on this phone. Restart to carry on.',
    actionLabel: 'Restart',
  },
  launch: {
    title: 'Otolog couldn’t start',
    message:
      'Your records have not been changed. Free some storage or update Otolog, then try again. Don’t delete the app: that would delete your records.',
    actionLabel: 'Try again',
  },
};

interface FailureScreenProps {
  kind: keyof typeof TEXTS_BY_KIND;
  error: unknown;
  onRetry: () => void;
}

/** Works without the stores and the navigator, and never changes any data. */
export function FailureScreen({
  kind,
  error,
  onRetry,
}: FailureScreenProps): JSX.Element {
  const { title, message, actionLabel } = TEXTS_BY_KIND[kind];
  return (
    <ScreenLayout
      footer={
        <ActionButton label={actionLabel} icon="refresh" onPress={onRetry} />
      }
    >
      <StatusPanel
        icon="alert-outline"
        tone="warning"
        title={title}
        message={message}
        fillsSpace
      />
      <AppText variant="caption" tone="textMuted" isCentered selectable>
        Technical details: {String(error)}
      </AppText>
    </ScreenLayout>
  );
}
