import { FlashList } from '@shopify/flash-list';
import { useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { HeaderBar } from '../../components/layout/HeaderBar';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { ListRow } from '../../components/lists/ListRow';
import { BottomSheet } from '../../components/modals/BottomSheet';
import licenses from '../../generated/licenses.json';
import { MAX_COLUMN_WIDTH } from '../../theme/metrics';

/** Lists what scripts/generateLicenses.ts found at install time. */
export function LicensesScreen(): JSX.Element {
  const insets = useSafeAreaInsets();
  const [openPackage, setOpenPackage] = useState<(typeof licenses)[number]>();

  return (
    <ScreenLayout header={<HeaderBar title="Licenses" />} isScrollable={false}>
      <FlashList
        data={licenses}
        keyExtractor={({ name, version }) => `${name}@${version}`}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <ListRow
              title={item.name}
              subtitle={`${item.version} · ${item.license}`}
              onPress={() => setOpenPackage(item)}
            />
          </View>
        )}
      />
      {openPackage && (
        <BottomSheet
          title={openPackage.name}
          onClose={() => setOpenPackage(undefined)}
        >
          <AppText variant="caption" selectable>
            {openPackage.text ||
              `Published under the ${openPackage.license} license.`}
          </AppText>
        </BottomSheet>
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  row: { width: '100%', maxWidth: MAX_COLUMN_WIDTH, alignSelf: 'center' },
});
