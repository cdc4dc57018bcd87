import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Eye from 'lucide-react-native/icons/eye';
import Mail from 'lucide-react-native/icons/mail';
import Send from 'lucide-react-native/icons/send';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import type { GuestStatus } from '@/api/types';
import { Badge } from '@/components/ui/Badge';
import type { ColorName, Tone } from '@/constants/colors';
import { formatStatus } from '@/lib/replies/replyText';

export const STATUS_STYLES: Record<
  GuestStatus,
  { tone: Tone; icon: LucideIcon; barColor: ColorName; textColor: ColorName }
> = {
  yes: { tone: 'yes', icon: Check, barColor: 'yes', textColor: 'yes' },
  maybe: { tone: 'maybe', icon: CircleQuestionMark, barColor: 'maybe', textColor: 'maybe' },
  no: { tone: 'no', icon: X, barColor: 'no', textColor: 'no' },
  waiting: { tone: 'waiting', icon: Eye, barColor: 'waiting', textColor: 'waiting' },
  unopened: { tone: 'neutral', icon: Mail, barColor: 'unopened', textColor: 'text' },
  unsent: { tone: 'neutral', icon: Send, barColor: 'control', textColor: 'text' },
};

export function StatusBadge({ status, partySize = 1 }: { status: GuestStatus; partySize?: number }): ReactElement {
  const { tone, icon } = STATUS_STYLES[status];
  return <Badge label={formatStatus({ status, partySize })} tone={tone} icon={icon} />;
}
