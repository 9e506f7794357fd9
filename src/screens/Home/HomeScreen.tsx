import { observer } from 'mobx-react-lite';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { useProfileStore } from '../../hooks/storeHooks';
import { useCurrentDay } from '../../hooks/useCurrentDay';
import { CheckList } from './components/CheckList';
import { HomeActions } from './components/HomeActions';
import { HomeHeader } from './components/HomeHeader';
import { ProfileSwitcher } from './components/ProfileSwitcher';
import { useLaunchLink } from './useLaunchLink';
import type { JSX } from 'react';

export const HomeScreen = observer(function HomeScreen(): JSX.Element | null {
  const profileId = useProfileStore().selectedProfile?.id;
  const currentDayMs = useCurrentDay();
  useLaunchLink();

  // The navigator replaces this screen after the last profile is deleted.
  if (profileId === undefined) {
    return null;
  }
  return (
    <ScreenLayout
      header={<HomeHeader currentDayMs={currentDayMs} />}
      footer={<HomeActions key={profileId} profileId={profileId} />}
      footerVariant="bar"
      isScrollable={false}
    >
      <ProfileSwitcher />
      <CheckList key={`${profileId}:${currentDayMs}`} profileId={profileId} />
    </ScreenLayout>
  );
});
