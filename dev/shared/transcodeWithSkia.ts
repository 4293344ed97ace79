import { runInDisposalScope } from '@/render/disposal';
import { getImageSize, renderRasterImage } from '@/render/image';
import type { SkiaApi } from '@/render/skia';

/** Returns an sRGB PNG, for a file that Skia decodes correctly and the main decoder does not. */
export function transcodeWithSkia(skia: SkiaApi, bytes: Uint8Array): Uint8Array {
  const image = skia.Image.MakeImageFromEncoded(skia.Data.fromBytes(bytes));
  if (image === null) throw new Error(`MakeImageFromEncoded failed (byteLength ${bytes.length})`);
  return runInDisposalScope((disposeLater) => {
    disposeLater(image);
    const srgbImage = renderRasterImage(skia, getImageSize(image), (canvas) =>
      canvas.drawImage(image, 0, 0),
    );
    return disposeLater(srgbImage).encodeToBytes();
  });
}
