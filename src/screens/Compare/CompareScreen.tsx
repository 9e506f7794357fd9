import { observer } from 'mobx-react-lite';
import { HeaderBar } from '../../components/layout/HeaderBar';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { QueryFallback } from '../../components/status/QueryFallback';
import { LockedFeaturePanel } from '../../components/subscription/LockedFeaturePanel';
import { useScreenStore } from '../../hooks/useScreenStore';
import { CompareStore } from '../../stores/compare/CompareStore';
import { CompareHeader } from './components/CompareHeader';
import { ComparisonLayout } from './components/ComparisonLayout';
import { NotEnoughChecks } from './components/NotEnoughChecks';
import type { ScreenProps } from '../../navigation/routes';
import type { JSX } from 'react';

export const CompareScreen = observer(function CompareScreen({
  route: { params },
}: ScreenProps<'Compare'>): JSX.Element {
  const store = useScreenStore((stores) => new CompareStore(stores, params));

  if (store.isLocked) {
    return (
      <ScreenLayout header={<HeaderBar title="Compare" />}>
        <LockedFeaturePanel
          feature="comparison"
          title="Compare needs Otolog Plus"
        />
      </ScreenLayout>
    );
  }
  const selection = store.selection.value;
  const header = <CompareHeader store={store} />;
  if (selection?.pair) {
    return (
      <ComparisonLayout store={store} pair={selection.pair} header={header} />
    );
  }
  return (
    <ScreenLayout header={header}>
      {selection ? (
        <NotEnoughChecks store={store} />
      ) : (
        <QueryFallback query={store.selection} subject="the Checks" />
      )}
    </ScreenLayout>
  );
});
