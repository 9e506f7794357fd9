import { PaletteContext } from '../theme/PaletteContext';
import { immersivePalette } from '../theme/palettes';
import type { JSX, ReactNode } from 'react';

/** Gives a screen that shows a picture the dark colors on black. */
export function ImmersiveLayout({
  children,
}: {
  children: ReactNode;
}): JSX.Element {
  return <PaletteContext value={immersivePalette}>{children}</PaletteContext>;
}
