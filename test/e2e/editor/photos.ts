import { createPng, type Rgba } from '@/test/support/images';

export const PHOTO_SIZE = { width: 400, height: 300 };
export const PHOTO_COLOR: Rgba = [200, 80, 40, 255];
export const PHOTO_TITLE = /^Mug/;

export async function createPlainPhoto() {
  return { fileName: 'Mug.png', bytes: await createPng(PHOTO_SIZE, PHOTO_COLOR) };
}
