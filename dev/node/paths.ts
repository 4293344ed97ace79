import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');
export const MODEL_PATH = path.join(REPOSITORY_DIRECTORY, 'assets/model/cutleaf.onnx');
export const CAPTION_FONT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'assets/fonts');
