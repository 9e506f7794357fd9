import { AppText } from '../AppText';
import type { JSX } from 'react';

/** The small heading above a card, a grid or a run of list items. */
export function GroupLabel({ text }: { text: string }): JSX.Element {
  return (
    <AppText role="heading" variant="captionStrong" tone="textMuted">
      {text}
    </AppText>
  );
}
