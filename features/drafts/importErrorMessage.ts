import type { UserMessage } from '@/context/overlays';
import { MAX_PHOTO_MEGABYTES, MAX_PHOTO_MEGAPIXELS } from '@/core/imageFile/limits';
import { PhotoImportError, type PhotoImportFailureReason } from '@/services/import/errors';

const UNOPENABLE_TITLE = "This image can't be opened";

export const PHOTO_ACCESS_DENIED_MESSAGE: UserMessage = {
  title: 'Cutleaf needs access to your photos',
  message:
    'Allow access in settings so that you can choose a photo to edit. Your photos stay on this device.',
};

export const PHOTO_UNAVAILABLE_MESSAGE: UserMessage = {
  title: "Couldn't get this photo",
  message:
    'It may be stored only in the cloud. Connect to the internet or download it in your photos app, then try again.',
};

export const SAVE_FAILED_MESSAGE: UserMessage = {
  title: "Couldn't save",
  message: 'Your device may be out of space. Free some, then try again.',
};

const MESSAGES_BY_REASON: Record<PhotoImportFailureReason, string> = {
  unreadable: "The file is damaged, or it isn't a kind of picture that Cutleaf can read.",
  tooManyPixels: `It has more than ${MAX_PHOTO_MEGAPIXELS} megapixels. Choose a smaller copy.`,
  fileTooLarge: `The file is larger than ${MAX_PHOTO_MEGABYTES} MB. Choose a smaller copy.`,
};

/** A null `reason` means that the photo was valid and could not be stored. */
export function getImportFailureMessage(reason: PhotoImportFailureReason | null): UserMessage {
  if (reason === null) return SAVE_FAILED_MESSAGE;
  return { title: UNOPENABLE_TITLE, message: MESSAGES_BY_REASON[reason] };
}

export function getImportErrorMessage(error: unknown): UserMessage {
  return getImportFailureMessage(error instanceof PhotoImportError ? error.reason : null);
}
