export const PHOTO_IMPORT_FAILURE_REASONS = [
  'unreadable',
  'tooManyPixels',
  'fileTooLarge',
] as const;

export type PhotoImportFailureReason = (typeof PHOTO_IMPORT_FAILURE_REASONS)[number];

export class PhotoImportError extends Error {
  readonly reason: PhotoImportFailureReason;

  constructor(reason: PhotoImportFailureReason, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'PhotoImportError';
    this.reason = reason;
  }
}
