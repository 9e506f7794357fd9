import { observer } from 'mobx-react-lite';
import { useEffect, useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../theme/metrics';
import { isolateText } from '../../../utils/formatting';
import { SIDE_TITLES } from '../../../utils/labels';
import { LastCapture } from './LastCapture';
import { StatusPill } from './StatusPill';
import type { LiveViewStore } from '../../../stores/liveView/LiveViewStore';

const NOTICE_DURATION_MS = 4000;

/** Returns true for a few seconds after mounting and after `key` changes. */
function useIsRecent(key: unknown): boolean {
  const [expired, setExpired] = useState<{ key: unknown } | null>(null);
  useEffect(() => {
    const timeout = setTimeout(() => setExpired({ key }), NOTICE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [key]);
  return expired === null || expired.key !== key;
}

/**
 * While the controls are hidden, briefly shows the opening hint and the result
 * of a hands-free photo.
 */
export const HiddenControlsNotice = observer(function HiddenControlsNotice({
  store: { feed, target, shutter, areControlsVisible },
}: {
  store: LiveViewStore;
}): JSX.Element | null {
  const { profile, side } = target;
  const isHintRecent = useIsRecent(feed.hasPicture);
  const isPhotoRecent = useIsRecent(shutter.captureCount);
  const hasPhoto = shutter.captureCount > 0;
  if (areControlsVisible) {
    return null;
  }
  return (
    <View style={styles.notice}>
      {hasPhoto && isPhotoRecent && <LastCapture target={target} />}
      {!hasPhoto && isHintRecent && profile && (
        <StatusPill
          text={`${isolateText(profile.name)} · ${SIDE_TITLES[side]} — tap for controls`}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  notice: {
    alignItems: 'center',
    paddingBottom: space.lg,
    pointerEvents: 'box-none',
  },
});
