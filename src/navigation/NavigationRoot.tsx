import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useMemo, type JSX } from 'react';
import { useColorScheme } from 'react-native';
import { TaskDialog } from '../components/modals/TaskDialog';
import { Snackbar } from '../components/status/Snackbar';
import { usePreferenceStore } from '../hooks/storeHooks';
import { BackupReportDialog } from '../screens/Settings/components/BackupReportDialog';
import { PaletteContext } from '../theme/PaletteContext';
import { getPalette } from '../theme/palettes';
import { MainStack } from './MainStack';

/** The navigator in the user's appearance, with the app-wide overlays. */
export const NavigationRoot = observer(function NavigationRoot(): JSX.Element {
  const systemScheme = useColorScheme();
  const { appearance } = usePreferenceStore().values;
  const palette = getPalette(
    appearance === 'system' ? systemScheme : appearance,
  );
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: palette.isDark,
      colors: {
        ...DefaultTheme.colors,
        background: palette.backgroundGradient[0],
      },
    }),
    [palette],
  );

  return (
    <PaletteContext value={palette}>
      <NavigationContainer theme={navigationTheme}>
        <MainStack />
      </NavigationContainer>
      <Snackbar />
      <TaskDialog />
      <BackupReportDialog />
    </PaletteContext>
  );
});
