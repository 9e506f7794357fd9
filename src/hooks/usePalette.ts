import { useContext } from 'react';
import { PaletteContext } from '../theme/PaletteContext';
import type { Palette } from '../theme/palettes';

export function usePalette(): Palette {
  return useContext(PaletteContext);
}
