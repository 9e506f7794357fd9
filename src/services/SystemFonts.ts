import type {
  SkParagraphBuilder,
  SkParagraphStyle,
} from '@shopify/react-native-skia';

/** The phone's fonts, with fallback for every script, for text in exports. */
export interface SystemFonts {
  /** The `fontFamilies` of a text style in the system font. */
  readonly fontFamilies: string[];
  createParagraphBuilder(style: SkParagraphStyle): SkParagraphBuilder;
}
