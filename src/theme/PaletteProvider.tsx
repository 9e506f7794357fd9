import { createContext, type JSX, type ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { lightPalette, type Palette } from './palettes';

export const PaletteContext = createContext<Palette>(lightPalette);

interface PaletteProviderProps {
  palette: Palette;
  children: ReactNode;
}

/** Applies `palette` to `children` and to the status bar. */
export function PaletteProvider({
  palette,
  children,
}: PaletteProviderProps): JSX.Element {
  return (
    <PaletteContext value={palette}>
      <StatusBar barStyle={palette.isDark ? 'light-content' : 'dark-content'} />
      {children}
    </PaletteContext>
  );
}
