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
import type { Tone } from '@/constants/colors';

export const STATUS_DISPLAYS: Record<GuestStatus, { label: string; tone: Tone; icon: LucideIcon }> = {
  yes: { label: 'Yes', tone: 'yes', icon: Check },
  maybe: { label: 'Maybe', tone: 'maybe', icon: CircleQuestionMark },
  no: { label: 'No', tone: 'no', icon: X },
  waiting: { label: 'Waiting', tone: 'waiting', icon: Eye },
  unopened: { label: 'Unopened', tone: 'neutral', icon: Mail },
  unsent: { label: 'Not sent', tone: 'neutral', icon: Send },
};

export function StatusBadge({ status }: { status: GuestStatus }): ReactElement {
  return <Badge {...STATUS_DISPLAYS[status]} />;
}
