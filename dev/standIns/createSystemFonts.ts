import { Skia } from '@shopify/react-native-skia';
import type { SystemFonts } from '../../src/services/SystemFonts';

const FONT_FAMILY = 'Inter';

/** CanvasKit has no system fonts, so `fontFiles` supply one family. */
export function createSystemFonts(fontFiles: Uint8Array[]): SystemFonts {
  const provider = Skia.TypefaceFontProvider.Make();
  for (const bytes of fontFiles) {
    const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(
      Skia.Data.fromBytes(bytes),
    );
    if (!typeface) {
      throw new Error('fontFiles contains a file that is not a font');
    }
    provider.registerFont(typeface, FONT_FAMILY);
  }
  return {
    fontFamilies: [FONT_FAMILY],
    createParagraphBuilder: (style) =>
      Skia.ParagraphBuilder.Make(style, provider),
  };
}
