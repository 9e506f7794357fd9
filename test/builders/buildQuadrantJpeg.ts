import { Skia } from '@shopify/react-native-skia';
import { renderJpeg } from '../../src/media/images/skiaImages';

/** Returns a picture with red and lime on top, and blue and yellow below. */
export function buildQuadrantJpeg({ width = 64, height = 64 } = {}) {
  return renderJpeg({ width, height }, 95, (canvas) =>
    ['red', 'lime', 'blue', 'yellow'].forEach((color, index) => {
      const paint = Skia.Paint();
      paint.setColor(Skia.Color(color));
      const x = ((index % 2) * width) / 2;
      const y = (Math.floor(index / 2) * height) / 2;
      canvas.drawRect({ x, y, width: width / 2, height: height / 2 }, paint);
    }),
  );
}
