import { observer } from 'mobx-react-lite';
import { AppText } from '../../../components/AppText';
import type { SyncRequest } from '../../../stores/sync/SyncRequest';
import type { JSX } from 'react';

export const RequestError = observer(function RequestError({
  request,
}: {
  request: SyncRequest;
}): JSX.Element | null {
  return request.errorMessage === undefined ? null : (
    <AppText role="alert" variant="caption" tone="danger">
      {request.errorMessage}
    </AppText>
  );
});
