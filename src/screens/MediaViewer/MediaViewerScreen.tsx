import { useIsFocused } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { HeaderBar } from '../../components/layout/HeaderBar';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { MediaActionSheet } from '../../components/mediaActions/MediaActionSheet';
import { QueryFallback } from '../../components/status/QueryFallback';
import { VideoControls } from '../../components/video/VideoControls';
import { VoiceNotePanel } from '../../components/voice/VoiceNotePanel';
import { useScreenStore } from '../../hooks/useScreenStore';
import { useStopAudioOnLeave } from '../../hooks/useStopAudioOnLeave';
import { useIsShortWindow } from '../../hooks/windowHooks';
import { MediaActionStore } from '../../stores/records/MediaActionStore';
import { MediaViewerStore } from '../../stores/records/MediaViewerStore';
import { SCREEN_MARGIN, SIDE_PANEL_WIDTH, space } from '../../theme/metrics';
import { MarksPanel } from './components/MarksPanel';
import { MediaPager } from './components/MediaPager';
import { ViewerHeader } from './components/ViewerHeader';
import { ViewerTools } from './components/ViewerTools';
import type { ScreenProps } from '../../navigation/routes';

export const MediaViewerScreen = observer(function MediaViewerScreen({
  navigation,
  route: { params },
}: ScreenProps<'MediaViewer'>): JSX.Element {
  const store = useScreenStore(
    (stores) => new MediaViewerStore(stores, params.mediaId, params.filter),
  );
  const actions = useScreenStore((stores) => new MediaActionStore(stores));
  const isSideBySide = useIsShortWindow();
  const isFocused = useIsFocused();
  const [isVoicePanelOpen, setIsVoicePanelOpen] = useState(false);
  const { current: media, playback } = store;
  const isListEmpty = store.window.value?.items.length === 0;

  useStopAudioOnLeave(isVoicePanelOpen ? media?.id : undefined);
  useEffect(() => {
    if (isListEmpty && isFocused) {
      navigation.goBack();
    }
  }, [isListEmpty, isFocused, navigation]);

  if (!media) {
    return (
      <ScreenLayout header={<HeaderBar />}>
        <QueryFallback query={store.window} subject="this item" />
      </ScreenLayout>
    );
  }
  const header = <ViewerHeader store={store} media={media} actions={actions} />;
  const controls = isVoicePanelOpen ? (
    <VoiceNotePanel
      mediaId={media.id}
      onClose={() => setIsVoicePanelOpen(false)}
    />
  ) : (
    <>
      {playback && !playback.hasFailed && <VideoControls playback={playback} />}
      {media.hasAnnotations && <MarksPanel store={store} mediaId={media.id} />}
      <ViewerTools
        store={store}
        media={media}
        actions={actions}
        onOpenVoiceNotes={() => {
          void playback?.pause();
          setIsVoicePanelOpen(true);
        }}
      />
    </>
  );
  return (
    <ScreenLayout
      header={!isSideBySide && header}
      footer={!isSideBySide && controls}
      isScrollable={false}
    >
      <View style={styles.body}>
        {isSideBySide && (
          <View style={styles.sidePanel}>
            {header}
            <View style={styles.sideControls}>{controls}</View>
          </View>
        )}
        <MediaPager store={store} />
      </View>
      <MediaActionSheet actions={actions} />
    </ScreenLayout>
  );
});

const styles = StyleSheet.create({
  body: { flex: 1, flexDirection: 'row' },
  sidePanel: {
    width: SIDE_PANEL_WIDTH,
    maxWidth: '55%',
    justifyContent: 'space-between',
  },
  sideControls: {
    gap: space.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: space.xxl,
  },
});
