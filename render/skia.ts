import type { Skia } from '@shopify/react-native-skia';

export type SkiaApi = typeof Skia;

// The package's main entry installs the native module on import. This entry has only the enums,
// so the same drawing code also loads in Node.
export {
  AlphaType,
  BlendMode,
  BlurStyle,
  ClipOp,
  ColorType,
  FilterMode,
  ImageFormat as EncodedImageFormat,
  MipmapMode,
  PaintStyle,
  StrokeCap,
  StrokeJoin,
  TextAlign,
  TextDirection,
  TileMode,
} from '@shopify/react-native-skia/lib/commonjs/skia/types';
