import type { LucideIcon } from 'lucide-react-native';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Share from 'lucide-react-native/icons/share';

import type { Channel } from '@/lib/send/recipients';

export const CHANNEL_ICONS: Record<Channel, LucideIcon> = { sms: MessageCircle, email: Mail, link: Share };
