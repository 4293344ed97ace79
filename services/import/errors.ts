export type PhotoImportFailureReason = 'unreadable' | 'tooManyPixels' | 'fileTooLarge';

export class PhotoImportError extends Error {
  readonly reason: PhotoImportFailureReason;

  constructor(reason: PhotoImportFailureReason, message: string = reason, options?: ErrorOptions) {
    super(message, options);
    this.name = 'PhotoImportError';
    this.reason = reason;
  }
}
