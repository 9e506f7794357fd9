import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';

// Importing Skia needs CanvasKit, and text layout needs the fonts.
await Promise.all([
  LoadSkiaWeb({ locateFile: () => canvasKitUrl }),
  ...Array.from(document.fonts, (font) => font.load()),
]);
const { launchApp } = await import('./launchApp');
await launchApp(document.getElementsByTagName('main')[0]);
