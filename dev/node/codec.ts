import sharp from 'sharp';

import { limitLongEdge } from '@/core/geometry/rect';
import type { FileStorage, PhotoCodec } from '@/services/interfaces';

export function createSharpCodec(files: FileStorage): PhotoCodec {
  return {
    async normalizePhoto({ inputPath, outputPath, maxLongEdge, format, quality }) {
      const image = sharp(await files.readBytes(inputPath), { autoOrient: true });
      const size = limitLongEdge((await image.metadata()).autoOrient, maxLongEdge);
      image.resize({ ...size, fit: 'fill' });
      if (format === 'png') image.png();
      else image.jpeg({ quality: Math.round(quality * 100) });
      await files.writeFile(outputPath, await image.toBuffer());
      return size;
    },
    async encodeJpeg({ inputPath, outputPath, quality }) {
      const image = sharp(await files.readBytes(inputPath));
      image.jpeg({ quality: Math.round(quality * 100) });
      await files.writeFile(outputPath, await image.toBuffer());
    },
    async clearImageCaches() {},
  };
}
