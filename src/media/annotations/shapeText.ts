import {
  FontWeight,
  Skia,
  TextAlign,
  TextDirection,
  type SkParagraph,
  type SkParagraphStyle,
} from '@shopify/react-native-skia';
import { isRightToLeft } from '../../utils/isRightToLeft';
import {
  SHAPE_FONT,
  type ShapeText,
  type TextMeasurer,
} from './annotationGeometry';
import type { SystemFonts } from '../../services/SystemFonts';

const SHAPE_STYLE: SkParagraphStyle = {
  textAlign: TextAlign.Center,
  maxLines: SHAPE_FONT.maxLineCount,
  ellipsis: '…',
};

/** Lays out text in `SHAPE_FONT`. The caller disposes the result. */
export function layOutParagraph(
  systemFonts: SystemFonts,
  text: ShapeText,
  style = SHAPE_STYLE,
): SkParagraph {
  const paragraph = systemFonts
    .createParagraphBuilder({
      ...style,
      textDirection: isRightToLeft(text.content)
        ? TextDirection.RTL
        : TextDirection.LTR,
    })
    .pushStyle({
      color: Skia.Color(text.color),
      fontFamilies: systemFonts.fontFamilies,
      fontSize: SHAPE_FONT.size,
      fontStyle: { weight: FontWeight.Bold },
      heightMultiplier: SHAPE_FONT.lineHeight / SHAPE_FONT.size,
      halfLeading: true,
    })
    .addText(text.content)
    .build();
  paragraph.layout(text.width);
  return paragraph;
}

/** The measurer caches its results, because a drag rebuilds every shape. */
export function createTextMeasurer(systemFonts: SystemFonts): TextMeasurer {
  const sizesByKey = new Map<string, ReturnType<TextMeasurer>>();
  return (content, maxWidth) => {
    const key = `${maxWidth} ${content}`;
    let size = sizesByKey.get(key);
    if (!size) {
      const text = { content, color: 'black', width: maxWidth };
      const paragraph = layOutParagraph(systemFonts, text);
      size = {
        width: Math.max(0, paragraph.getLongestLine()),
        height: paragraph.getHeight(),
      };
      paragraph.dispose();
      sizesByKey.set(key, size);
    }
    return size;
  };
}
