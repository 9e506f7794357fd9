import { Fragment, useMemo, type JSX } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useAppStores } from '../../hooks/useAppStores';
import {
  buildShapes,
  getCanvasSize,
  SHAPE_FONT,
} from '../../media/annotations/annotationGeometry';
import { createTextMeasurer } from '../../media/annotations/shapeText';
import type { Size } from '../../types/geometry';
import type { AnnotationDraft } from '../../types/schemas';

interface AnnotationOverlayProps {
  annotations: readonly AnnotationDraft[];
  /** The displayed size of the photo, whose top left corner is the parent's. */
  size: Size;
}

/** Text is native, because SVG text neither wraps nor shapes every script. */
export function AnnotationOverlay({
  annotations,
  size: { width, height },
}: AnnotationOverlayProps): JSX.Element {
  const { systemFonts } = useAppStores();
  const measureText = useMemo(
    () => createTextMeasurer(systemFonts),
    [systemFonts],
  );
  const canvas = getCanvasSize({ width, height });
  const scale = width / canvas.width;
  const shapes = buildShapes(annotations, canvas, measureText);
  const font = {
    fontFamily: systemFonts.fontFamilies[0],
    fontSize: SHAPE_FONT.size * scale,
    lineHeight: SHAPE_FONT.lineHeight * scale,
  };

  return (
    <View aria-hidden style={[styles.overlay, { width, height }]}>
      <Svg
        width={width}
        height={height}
        viewBox={`0 0 ${canvas.width} ${canvas.height}`}
      >
        {shapes.map(({ annotation, paths }) => (
          <Fragment key={annotation.id}>
            {paths.map(({ data, color, strokeWidth }, pathIndex) => (
              <Path
                key={pathIndex}
                d={data}
                fill={strokeWidth === null ? color : 'none'}
                stroke={strokeWidth === null ? 'none' : color}
                strokeWidth={strokeWidth ?? 0}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            ))}
          </Fragment>
        ))}
      </Svg>
      {shapes.map(
        ({ annotation, bounds, text }) =>
          text && (
            <View
              key={annotation.id}
              style={[
                styles.textFrame,
                {
                  left: bounds.x * scale,
                  top: bounds.y * scale,
                  width: bounds.width * scale,
                  height: bounds.height * scale,
                },
              ]}
            >
              <Text
                allowFontScaling={false}
                numberOfLines={SHAPE_FONT.maxLineCount}
                style={[
                  styles.text,
                  font,
                  { color: text.color, width: text.width * scale },
                ]}
              >
                {text.content}
              </Text>
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  textFrame: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { fontWeight: '700', textAlign: 'center', includeFontPadding: false },
});
