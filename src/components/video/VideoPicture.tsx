import { useFocusEffect } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useCallback, useMemo, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import Video from 'react-native-video';
import { logHandledError } from '../../utils/logging';
import type { PlaybackStore } from '../../stores/records/PlaybackStore';

const PROGRESS_INTERVAL_MS = 100;

interface VideoPictureProps {
  playback: PlaybackStore;
  isMuted?: boolean;
}

/** Fills its parent with the video. It pauses when its screen is covered. */
export const VideoPicture = observer(function VideoPicture({
  playback,
  isMuted = false,
}: VideoPictureProps): JSX.Element {
  const source = useMemo(() => ({ uri: playback.uri }), [playback]);
  useFocusEffect(useCallback(() => playback.pause, [playback]));

  return (
    <View aria-hidden style={styles.picture}>
      <Video
        ref={playback.attachPlayer}
        source={source}
        paused={!playback.isPlaying}
        muted={isMuted}
        disableFocus={isMuted}
        // On iOS the library would undo the audio category that recording sets.
        disableAudioSessionManagement
        resizeMode="contain"
        shutterColor="transparent"
        progressUpdateInterval={PROGRESS_INTERVAL_MS}
        onLoad={() => playback.loadFrameRate().catch(logHandledError)}
        onProgress={playback.handleProgress}
        onEnd={playback.handleEnd}
        onError={playback.handleError}
        style={styles.video}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  picture: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  video: { width: '100%', height: '100%' },
});
