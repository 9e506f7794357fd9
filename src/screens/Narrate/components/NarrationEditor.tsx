import { observer } from 'mobx-react-lite';
import { useEffect, type JSX } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HeaderBar } from '../../../components/layout/HeaderBar';
import { ScreenLayout } from '../../../components/layout/ScreenLayout';
import { useLeaveConfirmation } from '../../../hooks/useLeaveConfirmation';
import { useScreenStore } from '../../../hooks/useScreenStore';
import { useIsLandscape } from '../../../hooks/windowHooks';
import { NarrationStore } from '../../../stores/narration/NarrationStore';
import {
  MAX_COLUMN_WIDTH,
  SCREEN_MARGIN,
  SIDE_PANEL_WIDTH,
  space,
} from '../../../theme/metrics';
import { isolateText } from '../../../utils/formatting';
import { SIDE_TITLES } from '../../../utils/labels';
import { DiscardDialog } from './DiscardDialog';
import { NarrationPicture } from './NarrationPicture';
import { PreviewControls } from './PreviewControls';
import { ReadyControls } from './ReadyControls';
import { RecordedControls } from './RecordedControls';
import { SpeakingControls } from './SpeakingControls';
import type { NarrationSource } from '../../../stores/narration/narrationSource';

const PARTS_BY_PHASE = {
  ready: { title: 'Narrate', Controls: ReadyControls },
  recording: { title: 'Narrate', Controls: SpeakingControls },
  recorded: { title: 'Narrate', Controls: RecordedControls },
  preview: { title: 'Preview', Controls: PreviewControls },
};

/** Rotating changes only styles, so the video is not remounted mid-narration. */
export const NarrationEditor = observer(function NarrationEditor({
  source,
}: {
  source: NarrationSource;
}): JSX.Element {
  const store = useScreenStore((stores) => new NarrationStore(stores, source));
  const isLandscape = useIsLandscape();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, space.md);
  const { title, Controls } = PARTS_BY_PHASE[store.phase];
  const { profileName, type, side, isMirrored } = store.media;
  const sideTitle = `${SIDE_TITLES[side]}${isMirrored ? ' · Mirrored' : ''}`;
  const subject = type === 'video' ? sideTitle : 'Slideshow';

  const leaveConfirmation = useLeaveConfirmation(store.hasUnsentNarration);
  useEffect(() => store.open(), [store]);

  return (
    <ScreenLayout
      header={
        <HeaderBar
          title={title}
          subtitle={`${isolateText(profileName)} · ${subject}`}
        />
      }
      isScrollable={false}
    >
      <View style={[styles.fill, isLandscape && styles.row, { paddingBottom }]}>
        <View style={styles.fill}>
          <NarrationPicture store={store} />
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          style={isLandscape ? styles.sidePanel : styles.bottomPanel}
          contentContainerStyle={styles.controls}
        >
          <Controls store={store} />
        </ScrollView>
      </View>
      {leaveConfirmation && <DiscardDialog {...leaveConfirmation} />}
    </ScreenLayout>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  sidePanel: { flexGrow: 0, width: SIDE_PANEL_WIDTH, maxWidth: '55%' },
  bottomPanel: {
    flexGrow: 0,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    maxHeight: '65%',
  },
  controls: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: space.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: space.md,
  },
});
