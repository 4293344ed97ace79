import type { IconName } from '@/components/Icon';
import type { UserMessage } from '@/context/overlays';
import type { UnavailableDraft } from '@/services/drafts/types';

interface UnavailableDraftText {
  title: string;
  detail: string;
  placeholderIcon: IconName;
  explanation: UserMessage;
}

export const UNAVAILABLE_DRAFT_TEXTS: Record<UnavailableDraft['status'], UnavailableDraftText> = {
  unreadable: {
    title: 'Damaged',
    detail: "Can't be read",
    placeholderIcon: 'alert-triangle',
    explanation: {
      title: "This draft can't be opened",
      message: 'Its files are damaged. They stay on this device until you delete the draft.',
    },
  },
  newerFormat: {
    title: 'Newer draft',
    detail: 'Update to open',
    placeholderIcon: 'arrow-up-circle',
    explanation: {
      title: 'Update Cutleaf to open this draft',
      message: 'It was saved by a newer version of Cutleaf, and has been left as it is.',
    },
  },
};
