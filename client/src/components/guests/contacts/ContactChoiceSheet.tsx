import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { Avatar } from '@/components/ui/Avatar';
import { getDeviceServices } from '@/device/services';
import type { ContactOptions } from '@/lib/guests/contacts';
import type { Person } from '@/lib/guests/person';
import { formatPhone } from '@/lib/guests/phone';

interface ContactChoiceSheetProps {
  name: string;
  options: ContactOptions;
  isOpen: boolean;
  onClose: () => void;
  onChoose: (person: Person) => void;
}

export function ContactChoiceSheet({ name, options, onChoose, ...sheetProps }: ContactChoiceSheetProps): ReactElement {
  const { region } = getDeviceServices().locale;
  const phoneActions = options.phones.map((phone) => ({
    label: formatPhone(phone, region),
    icon: Phone,
    onPress: () => onChoose({ name, phone, email: options.emails[0] }),
  }));
  const emailActions = options.emails.map((email) => ({
    label: email,
    icon: Mail,
    onPress: () => onChoose({ name, email }),
  }));

  return (
    <ActionSheet
      title={name}
      subtitle="Where should invitations go?"
      leading={<Avatar name={name} />}
      actions={[...phoneActions, ...emailActions]}
      {...sheetProps}
    />
  );
}
