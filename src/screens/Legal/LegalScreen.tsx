import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/layout/Card';
import { HeaderBar } from '../../components/layout/HeaderBar';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { space } from '../../theme/metrics';
import { LEGAL_DOCUMENTS } from './legalDocuments';
import type { ScreenProps } from '../../navigation/routes';
import type { JSX } from 'react';

export function LegalScreen({ route }: ScreenProps<'Legal'>): JSX.Element {
  const { title, summary, sections } = LEGAL_DOCUMENTS[route.params.document];
  return (
    <ScreenLayout header={<HeaderBar title={title} />}>
      <Card style={styles.summary}>
        <AppText variant="body">{summary}</AppText>
      </Card>
      {sections.map(({ heading, text }) => (
        <View key={heading} style={styles.section}>
          <AppText role="heading" variant="cardTitle">
            {heading}
          </AppText>
          <AppText tone="textMuted">{text}</AppText>
        </View>
      ))}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  summary: { padding: space.lg },
  section: { gap: space.xs },
});
