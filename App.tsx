import { useState, type JSX } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppLauncher } from './src/navigation/AppLauncher';
import { PaletteContext } from './src/theme/PaletteContext';
import { getPalette } from './src/theme/palettes';
import type { Services } from './src/services/Services';

export function App({ services }: { services: Services }): JSX.Element {
  const systemPalette = getPalette(useColorScheme());
  const [launchCount, setLaunchCount] = useState(1);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <PaletteContext value={systemPalette}>
            <AppLauncher
              key={launchCount}
              services={services}
              onRetry={() => setLaunchCount(launchCount + 1)}
            />
          </PaletteContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
