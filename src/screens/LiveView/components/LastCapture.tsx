import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { PressTarget } from '../../../components/buttons/PressTarget';
import { Thumbnail } from '../../../components/media/Thumbnail';
import { usePalette } from '../../../hooks/usePalette';
import { radius, space } from '../../../theme/metrics';
import { formatCount } from '../../../utils/formatting';
import { getCheckTitle } from '../../../utils/labels';
import type { TargetStore } from '../../../stores/liveView/TargetStore';
import type { Side } from '../../../types/records';
import type { JSX } from 'react';

export const SIDE_BUTTON_SIZE = 54;

/** The newest capture of the target's Check, with their count. Opens the Check. */
export const LastCapture = observer(function LastCapture({
  target: { check, captures },
}: {
  target: TargetStore;
}): JSX.Element {
  const navigation = useNavigation();
  const palette = usePalette();
  const { count, newest } = captures;

  /** Returns to the Check that opened Live View, so the stack does not grow. */
  function openCheck(checkId: string, side: Side): void {
    const pop = navigation.getState()?.routes.at(-2)?.name === 'CheckDetail';
    navigation.navigate('CheckDetail', { checkId, side }, { pop });
  }

  if (!check || !newest) {
    return <View style={[styles.button, styles.placeholder]} />;
  }
  return (
    <PressTarget
      label={`Open ${getCheckTitle(check)}, ${formatCount(count, 'capture')}`}
      onPress={() => openCheck(check.id, newest.side)}
      style={styles.button}
    >
      <Thumbnail
        thumbPath={newest.thumbPath}
        style={[styles.thumbnail, { borderColor: palette.border }]}
      />
      <View style={[styles.badge, { backgroundColor: palette.accent }]}>
        <AppText
          variant="badge"
          tone="onAccent"
          isTabular
          allowFontScaling={false}
        >
          {count}
        </AppText>
      </View>
    </PressTarget>
  );
});

const styles = StyleSheet.create({
  button: { width: SIDE_BUTTON_SIZE, height: SIDE_BUTTON_SIZE },
  placeholder: { pointerEvents: 'none' },
  thumbnail: { borderWidth: 1 },
  badge: {
    position: 'absolute',
    top: -6,
    right: -6,
    minWidth: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.full,
  },
});
