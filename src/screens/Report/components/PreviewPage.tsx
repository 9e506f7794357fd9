import { Image, StyleSheet, Text, View, type ViewStyle } from 'react-native';
import { AnnotationOverlay } from '../../../components/annotations/AnnotationOverlay';
import { useMediaUri } from '../../../hooks/storeHooks';
import {
  REPORT_COLORS,
  REPORT_FONT_FAMILY,
  type ImageElement,
  type PageElement,
  type TextElement,
} from '../../../reports/pageModel';
import { radius } from '../../../theme/metrics';
import type { Rectangle, Size } from '../../../types/geometry';
import type { JSX } from 'react';

interface PreviewPageProps {
  elements: PageElement[];
  /** In points. */
  pageSize: Size;
  scale: number;
}

function getBoundsStyle({ x, y, width, height }: Rectangle): ViewStyle {
  return { position: 'absolute', left: x, top: y, width, height };
}

function PreviewText({
  text,
  font,
  align,
  direction,
}: TextElement): JSX.Element {
  return (
    <Text
      numberOfLines={1}
      allowFontScaling={false}
      style={[
        font.isBold && styles.bold,
        {
          fontFamily: REPORT_FONT_FAMILY,
          fontSize: font.size,
          lineHeight: font.lineHeight,
          color: font.color,
          textAlign: align,
          writingDirection: direction,
        },
      ]}
    >
      {text}
    </Text>
  );
}

function PreviewImage({ image, width, height }: ImageElement): JSX.Element {
  const uri = useMediaUri(image.media.thumbPath);
  return (
    <>
      {uri && <Image source={{ uri }} style={StyleSheet.absoluteFill} />}
      <AnnotationOverlay
        annotations={image.annotations}
        size={{ width, height }}
      />
    </>
  );
}

function PreviewElement({ element }: { element: PageElement }): JSX.Element {
  switch (element.kind) {
    case 'text':
      return <PreviewText {...element} />;
    case 'image':
      return <PreviewImage {...element} />;
    default:
      return (
        <View style={[styles.shape, { backgroundColor: element.color }]} />
      );
  }
}

/** Draws a page at its size in points, scaled from the top left corner. */
export function PreviewPage({
  elements,
  pageSize,
  scale,
}: PreviewPageProps): JSX.Element {
  return (
    <View
      aria-hidden
      style={[styles.page, pageSize, { transform: [{ scale }] }]}
    >
      {elements.map((element, index) => (
        <View key={index} style={getBoundsStyle(element)}>
          <PreviewElement element={element} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    position: 'absolute',
    transformOrigin: 'top left',
    backgroundColor: REPORT_COLORS.paper,
    outlineColor: REPORT_COLORS.rule,
    outlineStyle: 'solid',
    outlineWidth: 1.5,
    outlineOffset: -1.5,
  },
  bold: { fontWeight: '700' },
  shape: { flex: 1, borderRadius: radius.full },
});
