import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/buttons/IconButton';
import { OtologLogo } from '../../../components/OtologLogo';
import { useDateFormatter } from '../../../hooks/storeHooks';
import {
  MAX_CONTROL_FONT_SCALE,
  SCREEN_MARGIN,
  space,
} from '../../../theme/metrics';
import type { JSX } from 'react';

export function HomeHeader({
  currentDayMs,
}: {
  currentDayMs: number;
}): JSX.Element {
  const navigation = useNavigation();
  const dateFormatter = useDateFormatter();
  return (
    <View style={styles.header}>
      <OtologLogo size={36} />
      <View style={styles.texts}>
        <AppText
          role="heading"
          variant="heading"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.name}
        >
          Otolog
        </AppText>
        <AppText
          variant="caption"
          tone="textMuted"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          {dateFormatter.formatDate(currentDayMs, 'weekday')}
        </AppText>
      </View>
      <IconButton
        label="Settings"
        icon="cog-outline"
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: space.sm,
    paddingVertical: space.sm,
  },
  texts: { flex: 1 },
  name: { fontSize: 22, lineHeight: 26 },
});
