import { createContext } from 'react';
import { lightPalette, type Palette } from './palettes';

export const PaletteContext = createContext<Palette>(lightPalette);
