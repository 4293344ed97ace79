import type { Services } from '@/services/interfaces';

/** Phone hardware that has no counterpart in Node or in the preview. */
export const INERT_SERVICES: Pick<Services, 'keepAwake' | 'haptics'> = {
  keepAwake: { async activate() {}, async deactivate() {} },
  haptics: { playFeedback() {} },
};
