import type { SkImage } from '@shopify/react-native-skia';
import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import type { CanvasKit } from 'canvaskit-wasm';

import type { SkiaApi } from '@/render/skia';

import { matchNativeBehavior } from './canvasKit';
import { installFallbackFonts, type ReadFallbackFont } from './fallbackFonts';

type WebImage = SkImage & { ref: { clone(): unknown } };

/**
 * On a phone, `makeNonTextureImage` decodes an encoded image and shares the pixels of a raster one.
 * The web version always copies, and assumes four bytes per pixel.
 */
function installRasterImageSharing({ Image: imageFactory, Data: dataFactory }: SkiaApi): void {
  const encodedImages = new WeakSet<SkImage>();
  const createEncodedImage = imageFactory.MakeImageFromEncoded.bind(imageFactory);
  imageFactory.MakeImageFromEncoded = (data) => {
    const image = createEncodedImage(data);
    if (image !== null) encodedImages.add(image);
    return image;
  };

  const imagePrototype: SkImage = Object.getPrototypeOf(imageFactory.MakeNull());
  imagePrototype.makeNonTextureImage = function (this: WebImage) {
    if (!encodedImages.has(this))
      return Object.assign(imageFactory.MakeNull(), { ref: this.ref.clone() });
    const info = this.getImageInfo();
    const pixels = this.readPixels(0, 0, info) as Uint8Array | null;
    return (
      pixels &&
      imageFactory.MakeImage(info, dataFactory.fromBytes(pixels), pixels.length / info.height)
    );
  };
}

export function createSkiaApi(canvasKit: CanvasKit, readFallbackFont: ReadFallbackFont): SkiaApi {
  matchNativeBehavior(canvasKit);
  // The package declares the same types once per build, and TypeScript treats their enums as distinct.
  const skia = JsiSkApi(canvasKit) as unknown as SkiaApi;
  installRasterImageSharing(skia);
  installFallbackFonts(skia, readFallbackFont);
  return skia;
}
