import { Skia } from '@shopify/react-native-skia';
import { renderJpeg } from '../../src/media/images/skiaImages';

/** Returns a JPEG of one color. */
export function buildJpeg({ width = 32, height = 32, color = '#C0705A' } = {}) {
  return renderJpeg({ width, height }, 90, (canvas) =>
    canvas.clear(Skia.Color(color)),
  );
}
