import { observer } from 'mobx-react-lite';
import { useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { MenuSheet } from '../../../components/modals/MenuSheet';
import { space } from '../../../theme/metrics';
import type { Paper } from '../../../reports/paper';
import type { ReportStore } from '../../../stores/report/ReportStore';

const PAPERS: { paper: Paper; title: string; value: string }[] = [
  { paper: 'a4', title: 'A4', value: '210 × 297 mm' },
  { paper: 'letter', title: 'Letter', value: '8.5 × 11 in' },
];

export const ReportOptions = observer(function ReportOptions({
  store,
}: {
  store: ReportStore;
}): JSX.Element {
  const { selection } = store;
  const [isPaperSheetOpen, setIsPaperSheetOpen] = useState(false);
  return (
    <View style={styles.options}>
      <ListGroup
        title="Include"
        footnote="Every page says that this report is not a diagnosis."
      >
        <ListRow
          kind="switch"
          icon="note-text-outline"
          title="Notes"
          isChecked={selection.includesNotes}
          onPress={selection.toggleNotes}
        />
        <ListRow
          kind="switch"
          icon="message-text-outline"
          title="Details"
          isChecked={selection.includesDetails}
          onPress={selection.toggleDetails}
        />
        <ListRow
          icon="file-outline"
          title="Paper"
          value={PAPERS.find(({ paper }) => paper === store.paper)?.title}
          onPress={() => setIsPaperSheetOpen(true)}
        />
      </ListGroup>
      {isPaperSheetOpen && (
        <MenuSheet
          title="Paper"
          items={PAPERS.map(({ paper, title, value }) => ({
            kind: 'choice',
            title,
            subtitle: value,
            isChecked: paper === store.paper,
            onPress: () => store.setPaper(paper),
          }))}
          onClose={() => setIsPaperSheetOpen(false)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  options: { paddingTop: space.md },
});
