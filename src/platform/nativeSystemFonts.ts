import { Skia } from '@shopify/react-native-skia';
import { Platform } from 'react-native';
import type { SystemFonts } from '../services/SystemFonts';

export function createNativeSystemFonts(): SystemFonts {
  return {
    fontFamilies: [Platform.OS === 'ios' ? 'Helvetica Neue' : 'sans-serif'],
    // Without a font provider, Skia uses the system's fonts and fallbacks.
    createParagraphBuilder: (style) => Skia.ParagraphBuilder.Make(style),
  };
}
