import { StyleSheet, View } from 'react-native';
import { radius } from '../../theme/metrics';
import { AVATAR_COLORS } from '../../theme/palettes';
import { AppText } from '../AppText';
import type { JSX } from 'react';

interface ProfileAvatarProps {
  name: string;
  /** The profile's index in the list of profiles, which selects its color. */
  profileIndex: number;
}

export function ProfileAvatar({
  name,
  profileIndex,
}: ProfileAvatarProps): JSX.Element {
  const [initial = ''] = Array.from(name);
  const backgroundColor = AVATAR_COLORS[profileIndex % AVATAR_COLORS.length];
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor }]}>
      <AppText
        variant="cardTitle"
        tone="onAccent"
        allowFontScaling={false}
        style={styles.initial}
      >
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 32,
    height: 32,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  initial: { fontSize: 14, lineHeight: 18 },
});
