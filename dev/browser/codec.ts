import { wrap } from 'comlink';

import type { Size } from '@/core/geometry/types';
import { encodeAscii, findSequence } from '@/core/imageFile/bytes';
import { transcodeWithSkia } from '@/dev/shared/transcodeWithSkia';
import type { SkiaApi } from '@/render/skia';
import type { FileStorage, NormalizePhotoRequest, PhotoCodec } from '@/services/interfaces';

import type { TranscodePhoto } from './codec.worker';

/** The device class and color space fields of a CMYK ICC profile, which Chromium ignores. */
const CMYK_PROFILE_SIGNATURE = encodeAscii('prtrCMYK');

export function createBrowserCodec(skia: SkiaApi, files: FileStorage): PhotoCodec {
  const transcodePhoto = wrap<TranscodePhoto>(
    new Worker(new URL('./codec.worker', window.location.href)),
  );

  async function normalizePhoto(request: NormalizePhotoRequest): Promise<Size> {
    const inputBytes = await files.readBytes(request.inputPath);
    const isCmyk = findSequence(inputBytes, CMYK_PROFILE_SIGNATURE) !== -1;
    const output = await transcodePhoto(
      isCmyk ? transcodeWithSkia(skia, inputBytes) : inputBytes,
      request,
    );
    await files.writeFile(request.outputPath, output.bytes);
    return output.size;
  }

  return {
    normalizePhoto,
    async encodeJpeg(request) {
      await normalizePhoto({ ...request, format: 'jpeg', maxLongEdge: Infinity });
    },
    async clearImageCaches() {},
  };
}
