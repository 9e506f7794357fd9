import { observer } from 'mobx-react-lite';
import { useState, type JSX, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ToolButton } from '../../../components/buttons/ToolButton';
import { ScreenLayout } from '../../../components/layout/ScreenLayout';
import { useZoom } from '../../../components/zoom/useZoom';
import { useIsLandscape, useIsShortWindow } from '../../../hooks/windowHooks';
import { NO_ZOOM } from '../../../media/transform/zoom';
import { MAX_CONTROL_FONT_SCALE, space } from '../../../theme/metrics';
import { describeInterval } from '../compareTexts';
import { ComparePane } from './ComparePane';
import type { CompareStore } from '../../../stores/compare/CompareStore';
import type { CheckPair } from '../../../stores/compare/comparisonRules';

interface ComparisonLayoutProps {
  store: CompareStore;
  pair: CheckPair;
  header: ReactNode;
}

export const ComparisonLayout = observer(function ComparisonLayout({
  store,
  pair,
  header,
}: ComparisonLayoutProps): JSX.Element {
  const isLandscape = useIsLandscape();
  const isShort = useIsShortWindow();
  const isStacked = store.isStacked && !isLandscape;
  const [isLinked, setIsLinked] = useState(true);
  const earlierZoom = useZoom();
  const unlinkedZoom = useZoom();
  const zooms = [earlierZoom, isLinked ? earlierZoom : unlinkedZoom];

  const interval = (
    <AppText
      tone="textMuted"
      isCentered
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
    >
      {describeInterval(pair)}
    </AppText>
  );
  const tools = (
    <View style={isShort ? styles.toolColumn : styles.toolRow}>
      <ToolButton
        label="Link zoom"
        icon={isLinked ? 'link-variant' : 'link-variant-off'}
        isActive={isLinked}
        onPress={() => {
          unlinkedZoom.set(earlierZoom.get());
          setIsLinked(!isLinked);
        }}
      />
      <ToolButton
        label="Fit"
        icon="fit-to-screen-outline"
        onPress={() => zooms.forEach((zoom) => zoom.set(NO_ZOOM))}
      />
      <ToolButton
        label="Marks"
        icon="draw"
        isActive={store.showsMarks}
        onPress={store.toggleMarks}
      />
    </View>
  );

  return (
    <ScreenLayout
      header={header}
      footer={
        <>
          {interval}
          {!isShort && tools}
        </>
      }
      isScrollable={false}
    >
      <View style={styles.row}>
        <View style={[styles.panes, !isStacked && styles.row]}>
          {pair.map((check, paneIndex) => (
            <ComparePane
              key={`${check.id} ${store.side}`}
              store={store}
              name={paneIndex === 0 ? 'Earlier' : 'Later'}
              check={check}
              otherCheck={pair[1 - paneIndex]}
              zoom={zooms[paneIndex]}
              hasSideColumn={isStacked || isShort}
            />
          ))}
        </View>
        {isShort && tools}
      </View>
    </ScreenLayout>
  );
});

const PANE_GAP = 6;

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  panes: { flex: 1, gap: PANE_GAP, paddingHorizontal: PANE_GAP },
  toolRow: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: space.xxl,
    paddingTop: space.xs,
  },
  toolColumn: { justifyContent: 'space-evenly', paddingHorizontal: space.sm },
});
