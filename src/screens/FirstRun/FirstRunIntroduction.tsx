import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { OtologLogo } from '../../components/OtologLogo';
import { space } from '../../theme/metrics';
import type { JSX } from 'react';

interface FirstRunIntroductionProps {
  title: string;
  message: string;
}

export function FirstRunIntroduction({
  title,
  message,
}: FirstRunIntroductionProps): JSX.Element {
  return (
    <View style={styles.introduction}>
      <OtologLogo size={72} />
      <AppText
        role="heading"
        variant="display"
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText variant="body" tone="textMuted">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: {
    gap: space.md,
    paddingTop: space.xxl,
    paddingBottom: space.sm,
  },
  title: { marginTop: space.sm },
});
