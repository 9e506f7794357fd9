import { observer } from 'mobx-react-lite';
import { useEffect, useState, type JSX } from 'react';
import { HeaderBar } from '../../components/layout/HeaderBar';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { SelectionActions } from '../../components/mediaActions/SelectionActions';
import { SelectionHeader } from '../../components/mediaActions/SelectionHeader';
import { QueryFallback } from '../../components/status/QueryFallback';
import { useScreenStore } from '../../hooks/useScreenStore';
import { CheckDetailStore } from '../../stores/records/CheckDetailStore';
import { CheckContent } from './components/CheckContent';
import { CheckFooter } from './components/CheckFooter';
import { CheckMenu } from './components/CheckMenu';
import { DeletedCheckPanel } from './components/DeletedCheckPanel';
import { UnsavedTextGuard } from './components/UnsavedTextGuard';
import type { ScreenProps } from '../../navigation/routes';

const CheckDetail = observer(function CheckDetail({
  navigation,
  route,
}: ScreenProps<'CheckDetail'>): JSX.Element {
  const store = useScreenStore(
    (stores) => new CheckDetailStore(stores, route.params),
  );
  const [isDeleting, setIsDeleting] = useState(false);
  useEffect(() => store.start(), [store]);
  useEffect(() => {
    if (route.params.side) {
      store.selectSide(route.params.side);
    }
  }, [store, route.params]);
  const { selection } = store;
  const check = store.check.value;

  async function deleteCheck(): Promise<void> {
    setIsDeleting(true);
    if (await store.deleteCheck()) {
      navigation.popToTop();
    } else {
      setIsDeleting(false);
    }
  }

  function renderLayout(): JSX.Element {
    if (!check) {
      return (
        <ScreenLayout header={<HeaderBar />}>
          {check === undefined ? (
            <QueryFallback query={store.check} subject="this Check" />
          ) : (
            !isDeleting && <DeletedCheckPanel store={store} />
          )}
        </ScreenLayout>
      );
    }
    const menu = (
      <CheckMenu store={store} check={check} onDelete={deleteCheck} />
    );
    return (
      <ScreenLayout
        header={
          selection.isActive ? (
            <SelectionHeader selection={selection} />
          ) : (
            <HeaderBar trailing={menu} />
          )
        }
        footer={
          selection.isActive ? (
            <SelectionActions selection={selection} />
          ) : (
            <CheckFooter store={store} check={check} />
          )
        }
        footerVariant="bar"
      >
        <CheckContent store={store} check={check} />
      </ScreenLayout>
    );
  }

  return (
    <>
      {renderLayout()}
      <UnsavedTextGuard texts={store.texts} />
    </>
  );
});

/** Navigating back to this screen can replace its `checkId`. */
export function CheckDetailScreen(
  props: ScreenProps<'CheckDetail'>,
): JSX.Element {
  return <CheckDetail key={props.route.params.checkId} {...props} />;
}
