import { HeaderBar } from '../../components/layout/HeaderBar';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { SyncSection } from '../Sync/SyncSection';
import { AboutSection } from './components/AboutSection';
import { BackupSection } from './components/BackupSection';
import { GeneralSection } from './components/GeneralSection';
import { PlusSection } from './components/PlusSection';
import { StorageSection } from './components/StorageSection';
import type { JSX } from 'react';

export function SettingsScreen(): JSX.Element {
  return (
    <ScreenLayout header={<HeaderBar title="Settings" />}>
      <SyncSection />
      <StorageSection />
      <GeneralSection />
      <BackupSection />
      <PlusSection />
      <AboutSection />
    </ScreenLayout>
  );
}
