import { limits } from '@/constants/limits';

import { formatCount } from './text';

export type UnlockReason =
  /** `guestCount` is the size that the list would have. `canChoose` offers "Choose 3 to keep". */
  { kind: 'guests'; guestCount: number; canChoose?: boolean } | { kind: 'events' | 'photos' | 'general' };

export function describeUnlockReason(reason: UnlockReason): { title: string; message: string } {
  switch (reason.kind) {
    case 'guests':
      return {
        title: 'Room for everyone',
        message: `That makes ${formatCount(reason.guestCount, 'guest')}, and a free event holds ${limits.freeGuestCount}. Your list is kept either way.`,
      };
    case 'events':
      return {
        title: 'Keep celebrating',
        message: 'The free plan sends one event, and you’ve sent yours. This draft is kept either way.',
      };
    case 'photos':
      return {
        title: 'Say it with photos',
        message: 'Photos come with Unlock All. Your thank-you card can go without them too.',
      };
    case 'general':
      return {
        title: 'Every party, everyone',
        message: `The free plan sends one event to ${limits.freeGuestCount} guests. Unlock All lifts both limits for good.`,
      };
  }
}
