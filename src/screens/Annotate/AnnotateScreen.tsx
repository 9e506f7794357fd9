import { observer } from 'mobx-react-lite';
import { useEffect, type JSX } from 'react';
import { HeaderBar } from '../../components/layout/HeaderBar';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { QueryFallback } from '../../components/status/QueryFallback';
import { StatusPanel } from '../../components/status/StatusPanel';
import { LockedFeaturePanel } from '../../components/subscription/LockedFeaturePanel';
import { useScreenStore } from '../../hooks/useScreenStore';
import { AnnotateStore } from '../../stores/annotations/AnnotateStore';
import { EditorLayout } from './components/EditorLayout';
import type { ScreenProps } from '../../navigation/routes';

export const AnnotateScreen = observer(function AnnotateScreen({
  route: { params },
}: ScreenProps<'Annotate'>): JSX.Element {
  const store = useScreenStore(
    (stores) => new AnnotateStore(stores, params.mediaId),
  );
  const { state } = store;
  useEffect(() => {
    void store.open();
  }, [store]);

  if (state.status === 'editing') {
    return (
      <EditorLayout
        store={store}
        editor={state.editor}
        photoUri={state.photoUri}
      />
    );
  }
  return (
    <ScreenLayout header={<HeaderBar title="Annotate" />}>
      {state.status === 'locked' && (
        <LockedFeaturePanel
          feature="annotation"
          title="Marks need Otolog Plus"
        />
      )}
      {state.status === 'unavailable' && (
        <StatusPanel
          icon="image-off-outline"
          tone="warning"
          title="This photo isn’t available"
          message="It was deleted or is still downloading. Go back and choose another."
          fillsSpace
        />
      )}
      {(state.status === 'loading' || state.status === 'failed') && (
        <QueryFallback
          query={{ hasFailed: state.status === 'failed', reload: store.open }}
          subject="this photo"
        />
      )}
    </ScreenLayout>
  );
});
