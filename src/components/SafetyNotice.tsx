import { ListGroup } from './lists/ListGroup';
import { ListRow } from './lists/ListRow';
import type { JSX } from 'react';

export function SafetyNotice({ title }: { title?: string }): JSX.Element {
  return (
    <ListGroup title={title}>
      <ListRow
        icon="information-outline"
        title="Not a medical device"
        subtitle="Otolog is for looking and recording. It does not diagnose or treat, and is independent of any otoscope maker."
      />
      <ListRow
        icon="hand-back-right-outline"
        title="Stop if something is wrong"
        subtitle="With pain, bleeding, hearing changes or any other concern, stop and see a professional."
      />
      <ListRow
        icon="shield-lock-outline"
        title="No account, no ads"
        subtitle="Nothing leaves your phone unless you share, export or sync it."
      />
    </ListGroup>
  );
}
