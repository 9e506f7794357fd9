import { usePreventRemove } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useState, type JSX } from 'react';
import { IconButton } from '../../components/buttons/IconButton';
import { TextButton } from '../../components/buttons/TextButton';
import { HeaderBar } from '../../components/layout/HeaderBar';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { useScreenStore } from '../../hooks/useScreenStore';
import { useIsLandscape } from '../../hooks/windowHooks';
import { ReportStore } from '../../stores/report/ReportStore';
import { ReportBuilder } from './components/ReportBuilder';
import { ReportFailureDialog } from './components/ReportFailureDialog';
import { ReportFooter } from './components/ReportFooter';
import { ReportPreview } from './components/ReportPreview';
import { SizeWarningDialog } from './components/SizeWarningDialog';
import type { ScreenProps } from '../../navigation/routes';

export const ReportScreen = observer(function ReportScreen({
  route,
}: ScreenProps<'Report'>): JSX.Element {
  const store = useScreenStore(
    (stores) => new ReportStore(stores, route.params.checkId),
  );
  const [isPreviewRequested, setIsPreviewRequested] = useState(false);
  const hasContent = store.selection.request !== null;
  const isPreviewing = isPreviewRequested && hasContent;
  const isLandscape = useIsLandscape();
  // In landscape a page needs all the height.
  const isLandscapePreview = isPreviewing && isLandscape;
  const closePreview = (): void => setIsPreviewRequested(false);
  usePreventRemove(isPreviewing, closePreview);

  const header = isPreviewing ? (
    <HeaderBar
      title="Preview"
      leading={
        <IconButton label="Close preview" icon="close" onPress={closePreview} />
      }
    />
  ) : (
    <HeaderBar
      title="Report"
      trailing={
        <TextButton
          label="Preview"
          isDisabled={!hasContent}
          onPress={() => setIsPreviewRequested(true)}
        />
      }
    />
  );

  return (
    <ScreenLayout
      header={header}
      footer={!isLandscapePreview && <ReportFooter store={store} />}
      footerVariant="bar"
      isScrollable={false}
    >
      {isPreviewing ? (
        <ReportPreview store={store} isLandscape={isLandscapePreview} />
      ) : (
        <ReportBuilder store={store} />
      )}
      <ReportFailureDialog store={store} />
      {store.sizeWarning && <SizeWarningDialog {...store.sizeWarning} />}
    </ScreenLayout>
  );
});
