import { observer } from 'mobx-react-lite';
import { useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/buttons/IconButton';
import { QueryFallback } from '../../../components/status/QueryFallback';
import { ZoomContainer } from '../../../components/zoom/ZoomContainer';
import { getPageText } from '../../../reports/pageModel';
import { SCREEN_MARGIN, space } from '../../../theme/metrics';
import { PreviewPage } from './PreviewPage';
import type { ReportStore } from '../../../stores/report/ReportStore';

export const ReportPreview = observer(function ReportPreview({
  store,
  isLandscape,
}: {
  store: ReportStore;
  isLandscape: boolean;
}): JSX.Element {
  const query = store.preview;
  const [requestedIndex, setRequestedIndex] = useState(0);
  if (!query.value) {
    return <QueryFallback query={query} subject="the preview" />;
  }
  const { pages, pageSize } = query.value;
  const pageIndex = Math.min(requestedIndex, pages.length - 1);

  return (
    <View style={[styles.preview, isLandscape && styles.landscape]}>
      <ZoomContainer
        key={pageIndex}
        label={getPageText(pages[pageIndex])}
        sourceSize={pageSize}
      >
        {(size) => (
          <PreviewPage
            elements={pages[pageIndex]}
            pageSize={pageSize}
            scale={size.width / pageSize.width}
          />
        )}
      </ZoomContainer>
      <View style={styles.pager}>
        <IconButton
          label="Previous page"
          icon="chevron-left"
          isDisabled={pageIndex === 0}
          onPress={() => setRequestedIndex(pageIndex - 1)}
        />
        <AppText variant="labelStrong" isTabular aria-live="polite">
          {pageIndex + 1} of {pages.length}
        </AppText>
        <IconButton
          label="Next page"
          icon="chevron-right"
          isDisabled={pageIndex === pages.length - 1}
          onPress={() => setRequestedIndex(pageIndex + 1)}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  preview: { flex: 1, paddingHorizontal: SCREEN_MARGIN },
  landscape: { flexDirection: 'row', paddingBottom: space.xl },
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    paddingVertical: space.xs,
  },
});
