import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');
export const MODEL_PATH = path.join(REPOSITORY_DIRECTORY, 'assets/model/cutleaf.onnx');
export const CAPTION_FONT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'assets/fonts');
export const NODE_MODULES_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'node_modules');

export function getSamplePhotoPath(name: 'person' | 'cat' | 'cup'): string {
  return path.join(REPOSITORY_DIRECTORY, 'dev/samples', `${name}.jpg`);
}
