import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { observer } from 'mobx-react-lite';
import { useReducedMotion } from 'react-native-reanimated';
import { usePreferenceStore, useProfileStore } from '../hooks/storeHooks';
import { usePalette } from '../hooks/usePalette';
import { AnnotateScreen } from '../screens/Annotate/AnnotateScreen';
import { CheckDetailScreen } from '../screens/CheckDetail/CheckDetailScreen';
import { CompareScreen } from '../screens/Compare/CompareScreen';
import { ConnectScreen } from '../screens/Connect/ConnectScreen';
import { FirstProfileScreen } from '../screens/FirstRun/FirstProfileScreen';
import { WelcomeScreen } from '../screens/FirstRun/WelcomeScreen';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { LegalScreen } from '../screens/Legal/LegalScreen';
import { LicensesScreen } from '../screens/Legal/LicensesScreen';
import { LibraryScreen } from '../screens/Library/LibraryScreen';
import { LiveViewScreen } from '../screens/LiveView/LiveViewScreen';
import { MediaViewerScreen } from '../screens/MediaViewer/MediaViewerScreen';
import { NarrateScreen } from '../screens/Narrate/NarrateScreen';
import { ProfilesScreen } from '../screens/Profiles/ProfilesScreen';
import { RecentlyDeletedScreen } from '../screens/RecentlyDeleted/RecentlyDeletedScreen';
import { ReportScreen } from '../screens/Report/ReportScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { LinkDeviceScreen } from '../screens/Sync/LinkDeviceScreen';
import { UpgradeScreen } from '../screens/Upgrade/UpgradeScreen';
import { ImmersiveLayout } from './ImmersiveLayout';
import type { ParamsByRouteName } from './routes';
import type { JSX } from 'react';

const Stack = createNativeStackNavigator<ParamsByRouteName>();

/** From iOS 26 a drag anywhere goes back, which takes over sliders and pans. */
const EDGE_SWIPE_OPTIONS = { fullScreenGestureEnabled: false };

/** Only the first-run screens exist until the notice and a profile do. */
export const MainStack = observer(function MainStack(): JSX.Element {
  const hasAcceptedNotice =
    usePreferenceStore().values.disclaimerAcceptedAt !== null;
  const hasProfile = useProfileStore().profiles.length > 0;
  const animation = useReducedMotion() ? 'fade' : 'default';
  const statusBarStyle = usePalette().isDark ? 'light' : 'dark';

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation, statusBarStyle }}
    >
      {!hasAcceptedNotice && (
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
      )}
      {hasAcceptedNotice && !hasProfile && (
        <Stack.Screen name="FirstProfile" component={FirstProfileScreen} />
      )}
      {hasAcceptedNotice && hasProfile && (
        <>
          <Stack.Screen name="Home" component={HomeScreen} />
          <Stack.Screen
            name="CheckDetail"
            component={CheckDetailScreen}
            options={EDGE_SWIPE_OPTIONS}
          />
          <Stack.Screen name="Library" component={LibraryScreen} />
          <Stack.Screen name="LinkDevice" component={LinkDeviceScreen} />
          <Stack.Screen name="Connect" component={ConnectScreen} />
          <Stack.Screen
            name="Report"
            component={ReportScreen}
            options={EDGE_SWIPE_OPTIONS}
          />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Profiles" component={ProfilesScreen} />
          <Stack.Screen
            name="RecentlyDeleted"
            component={RecentlyDeletedScreen}
          />
          <Stack.Screen name="Upgrade" component={UpgradeScreen} />
          <Stack.Screen name="Legal" component={LegalScreen} />
          <Stack.Group
            screenLayout={ImmersiveLayout}
            screenOptions={{ ...EDGE_SWIPE_OPTIONS, statusBarStyle: 'light' }}
          >
            <Stack.Screen name="Annotate" component={AnnotateScreen} />
            <Stack.Screen name="Compare" component={CompareScreen} />
            <Stack.Screen name="MediaViewer" component={MediaViewerScreen} />
            <Stack.Screen
              name="LiveView"
              component={LiveViewScreen}
              options={{ gestureEnabled: false }}
            />
            <Stack.Screen name="Narrate" component={NarrateScreen} />
          </Stack.Group>
          <Stack.Screen name="Licenses" component={LicensesScreen} />
        </>
      )}
    </Stack.Navigator>
  );
});
