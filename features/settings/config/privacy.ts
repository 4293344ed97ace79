export const PRIVACY_HEADLINE = 'Your photos never leave this device.';

export const PRIVACY_PARAGRAPHS = [
  'Cutleaf removes backgrounds and edits photos on the device itself. It makes no network connections, and has no account, adverts, analytics or tracking.',
  "It reads only the photos you choose. Drafts are kept in the app's private storage and left out of cloud backups, so they don't move to a new phone. Deleting a draft, or the app, removes its files.",
  'A picture leaves Cutleaf only when you save or share it, and carries no location or camera details. From then on your gallery, or the app you shared it with, decides where it goes.',
];
