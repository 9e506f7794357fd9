import { useFocusEffect } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScreenStore } from '../../hooks/useScreenStore';
import { LiveViewStore } from '../../stores/liveView/LiveViewStore';
import { overlayColors } from '../../theme/palettes';
import { LiveOverlay } from './components/LiveOverlay';
import { LivePicture } from './components/LivePicture';
import { ShutterFlash } from './components/ShutterFlash';
import { TargetSheet } from './components/TargetSheet';
import { TimerSheet } from './components/TimerSheet';
import type { ScreenProps } from '../../navigation/routes';

export const LiveViewScreen = observer(function LiveViewScreen({
  navigation,
  route,
}: ScreenProps<'LiveView'>): JSX.Element {
  const store = useScreenStore(
    (stores) => new LiveViewStore(stores, route.params),
  );
  const { areControlsVisible } = store;
  const [openSheet, setOpenSheet] = useState<'target' | 'timer' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  useFocusEffect(store.start);
  useEffect(
    () => navigation.setOptions({ statusBarHidden: !areControlsVisible }),
    [navigation, areControlsVisible],
  );

  return (
    <View style={styles.screen}>
      <LivePicture store={store} />
      <ShutterFlash shutter={store.shutter} />
      <LiveOverlay
        store={store}
        onOpenTargetSheet={() => setOpenSheet('target')}
        onOpenTimerSheet={() => setOpenSheet('timer')}
      />
      {openSheet === 'target' && (
        <TargetSheet target={store.target} onClose={closeSheet} />
      )}
      {openSheet === 'timer' && (
        <TimerSheet store={store} onClose={closeSheet} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: overlayColors.backdrop },
});
