import { observer } from 'mobx-react-lite';
import { ActionButton } from '../../components/buttons/ActionButton';
import { HeaderBar } from '../../components/layout/HeaderBar';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { QueryFallback } from '../../components/status/QueryFallback';
import { StatusPanel } from '../../components/status/StatusPanel';
import { useScreenStore } from '../../hooks/useScreenStore';
import { createNarrationSourceQuery } from '../../stores/narration/narrationSource';
import { NarrationEditor } from './components/NarrationEditor';
import type { ScreenProps } from '../../navigation/routes';
import type { JSX } from 'react';

export const NarrateScreen = observer(function NarrateScreen({
  navigation,
  route: { params },
}: ScreenProps<'Narrate'>): JSX.Element {
  const source = useScreenStore((stores) =>
    createNarrationSourceQuery(stores, params.mediaId),
  );

  if (source.value) {
    return <NarrationEditor source={source.value} />;
  }
  return (
    <ScreenLayout header={<HeaderBar title="Narrate" />}>
      {source.value === null ? (
        <StatusPanel
          icon="image-off-outline"
          title="This item isn’t here"
          message="It was deleted, or it hasn’t finished downloading."
          fillsSpace
        >
          <ActionButton label="Go back" onPress={() => navigation.goBack()} />
        </StatusPanel>
      ) : (
        <QueryFallback query={source} subject="this item" />
      )}
    </ScreenLayout>
  );
});
