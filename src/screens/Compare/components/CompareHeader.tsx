import { observer } from 'mobx-react-lite';
import { useState, type JSX } from 'react';
import { StyleSheet } from 'react-native';
import { AppIcon } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/buttons/IconButton';
import { PressTarget } from '../../../components/buttons/PressTarget';
import { HeaderBar } from '../../../components/layout/HeaderBar';
import { SideDot } from '../../../components/media/SideDot';
import { MenuSheet } from '../../../components/modals/MenuSheet';
import { useProfileStore } from '../../../hooks/storeHooks';
import { useIsLandscape } from '../../../hooks/windowHooks';
import {
  MAX_CONTROL_FONT_SCALE,
  MIN_TOUCH_SIZE,
  space,
} from '../../../theme/metrics';
import { SIDES } from '../../../types/records';
import { SIDE_TITLES } from '../../../utils/labels';
import type { CompareStore } from '../../../stores/compare/CompareStore';

const TITLE_PROPS = {
  variant: 'subheading',
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE,
} as const;

/** The title chooses the side. A long name shortens, and the side never does. */
export const CompareHeader = observer(function CompareHeader({
  store,
}: {
  store: CompareStore;
}): JSX.Element {
  const profileName =
    useProfileStore().findProfile(store.profileId)?.name ?? '';
  const isLandscape = useIsLandscape();
  const [isSideSheetOpen, setIsSideSheetOpen] = useState(false);
  const sideTitle = SIDE_TITLES[store.side];
  const canStack = !isLandscape && Boolean(store.selection.value?.pair);

  return (
    <>
      <HeaderBar
        center={
          <PressTarget
            label={`${profileName}, ${sideTitle}, change side`}
            onPress={() => setIsSideSheetOpen(true)}
            style={styles.title}
          >
            <AppText {...TITLE_PROPS} style={styles.name}>
              {profileName}
            </AppText>
            <AppText {...TITLE_PROPS} style={styles.side}>
              · {sideTitle}
            </AppText>
            <AppIcon name="chevron-down" size={20} />
          </PressTarget>
        }
        trailing={
          canStack && (
            <IconButton
              label={store.isStacked ? 'Show side by side' : 'Stack pictures'}
              icon={
                store.isStacked ? 'view-column-outline' : 'view-agenda-outline'
              }
              onPress={store.toggleStacking}
            />
          )
        }
      />
      {isSideSheetOpen && (
        <MenuSheet
          title="Side to compare"
          items={SIDES.map((side) => ({
            kind: 'choice',
            title: SIDE_TITLES[side],
            leading: <SideDot side={side} size={28} />,
            isChecked: side === store.side,
            onPress: () => store.selectSide(side),
          }))}
          onClose={() => setIsSideSheetOpen(false)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  title: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  name: { flexShrink: 1 },
  side: { flexShrink: 0 },
});
