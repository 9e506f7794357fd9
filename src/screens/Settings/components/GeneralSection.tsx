import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useState, type JSX } from 'react';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { BottomSheet } from '../../../components/modals/BottomSheet';
import { MenuSheet } from '../../../components/modals/MenuSheet';
import { SafetyNotice } from '../../../components/SafetyNotice';
import {
  usePreferenceStore,
  useSnackbarStore,
} from '../../../hooks/storeHooks';

const APPEARANCES = [
  { appearance: 'system', title: 'System', icon: 'cellphone' },
  { appearance: 'light', title: 'Light', icon: 'white-balance-sunny' },
  { appearance: 'dark', title: 'Dark', icon: 'weather-night' },
] as const;

export const GeneralSection = observer(function GeneralSection(): JSX.Element {
  const navigation = useNavigation();
  const preferenceStore = usePreferenceStore();
  const snackbarStore = useSnackbarStore();
  const [openSheet, setOpenSheet] = useState<'appearance' | 'safety'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const appearanceItems = APPEARANCES.map(({ appearance, ...row }) => ({
    ...row,
    kind: 'choice' as const,
    isChecked: appearance === preferenceStore.values.appearance,
    onPress: () =>
      snackbarStore.runOrReport('Couldn’t save the appearance.', () =>
        preferenceStore.update({ appearance }),
      ),
  }));

  return (
    <>
      <ListGroup title="General">
        <ListRow
          icon="account-multiple-outline"
          title="Profiles"
          onPress={() => navigation.navigate('Profiles')}
        />
        <ListRow
          icon="theme-light-dark"
          title="Appearance"
          value={appearanceItems.find(({ isChecked }) => isChecked)?.title}
          onPress={() => setOpenSheet('appearance')}
        />
        <ListRow
          icon="wifi-check"
          title="Connection check"
          onPress={() => navigation.navigate('Connect', {})}
        />
        <ListRow
          icon="information-outline"
          title="Safety notice"
          onPress={() => setOpenSheet('safety')}
        />
      </ListGroup>
      {openSheet === 'appearance' && (
        <MenuSheet
          title="Appearance"
          items={appearanceItems}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'safety' && (
        <BottomSheet title="Safety notice" onClose={closeSheet}>
          <SafetyNotice />
        </BottomSheet>
      )}
    </>
  );
});
