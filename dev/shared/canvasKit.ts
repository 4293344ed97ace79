import type { Canvas, CanvasKit, Image, ImageInfo } from 'canvaskit-wasm';

/** CanvasKit's own surfaces are unpremultiplied, and each snapshot copies their pixels. */
function installPremultipliedSurfaces(canvasKit: CanvasKit): void {
  const parentSurface = canvasKit.MakeSurface(1, 1)!;
  canvasKit.MakeSurface = (width, height) =>
    parentSurface.makeSurface({
      width,
      height,
      colorType: canvasKit.ColorType.RGBA_8888,
      alphaType: canvasKit.AlphaType.Premul,
      colorSpace: canvasKit.ColorSpace.SRGB,
    });
}

/** Without a destination buffer, `readPixels` returns null for Gray_8 and Alpha_8. */
function installSingleChannelReads(canvasKit: CanvasKit, prototype: Image | Canvas): void {
  const { readPixels } = prototype;
  const singleChannelTypes = [canvasKit.ColorType.Gray_8, canvasKit.ColorType.Alpha_8];

  prototype.readPixels = function (x: number, y: number, info: ImageInfo) {
    if (!singleChannelTypes.includes(info.colorType)) return readPixels.call(this, x, y, info);
    const destination = canvasKit.Malloc(Uint8Array, info.width * info.height);
    destination.toTypedArray().fill(0);
    const pixels = readPixels.call(this, x, y, info, destination, info.width)?.slice() ?? null;
    canvasKit.Free(destination);
    return pixels;
  };
}

/** The Skia API creates a font collection for each builder and never releases its reference. */
function installFontCollectionCleanup({ ParagraphBuilder }: CanvasKit): void {
  const createBuilder = ParagraphBuilder.MakeFromFontCollection;
  ParagraphBuilder.MakeFromFontCollection = (style, fontCollection) => {
    const builder = createBuilder(style, fontCollection);
    fontCollection.delete();
    return builder;
  };
}

/** Changes `canvasKit` in place so that the Skia API on top of it behaves as on a phone. */
export function matchNativeBehavior(canvasKit: CanvasKit): void {
  installPremultipliedSurfaces(canvasKit);
  installFontCollectionCleanup(canvasKit);

  const surface = canvasKit.MakeSurface(1, 1)!;
  const image = surface.makeImageSnapshot();
  installSingleChannelReads(canvasKit, Object.getPrototypeOf(image));
  installSingleChannelReads(canvasKit, Object.getPrototypeOf(surface.getCanvas()));
  image.delete();
  surface.delete();
}
