import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Contact from 'lucide-react-native/icons/contact';
import type { ReactElement } from 'react';

import { sizes } from '@/constants/spacing';
import { getDeviceServices } from '@/device/services';
import { hidePermissionSheet, usePermissionSheetStore } from '@/store/permissionSheet';

import { Button } from './Button';
import { IconTile } from './IconTile';
import { Sheet } from './Sheet';
import { Text } from './Text';

const CONTENT_BY_PERMISSION = {
  contacts: {
    icon: Contact,
    title: 'Contacts access is off',
    message:
      'To pick guests from your contacts, open Settings and allow Contacts for Festoon. You can still add guests by hand or paste a list.',
  },
  calendar: {
    icon: CalendarPlus,
    title: 'Calendar access is off',
    message:
      'To add this event to your calendar, open Settings and give Festoon full access to Calendar. Your event has not changed.',
  },
};

async function openSystemSettings(): Promise<void> {
  hidePermissionSheet();
  await getDeviceServices().linking.openSettings();
}

export function PermissionSheet(): ReactElement {
  const { permission, isOpen } = usePermissionSheetStore();
  const { icon, title, message } = CONTENT_BY_PERMISSION[permission];

  return (
    <Sheet
      isOpen={isOpen}
      onClose={hidePermissionSheet}
      title={title}
      leading={<IconTile icon={icon} size={sizes.touchTarget} />}
      footer={
        <>
          <Button label="Open Settings" onPress={openSystemSettings} />
          <Button label="Not now" variant="outline" onPress={hidePermissionSheet} />
        </>
      }
    >
      <Text color="textSecondary">{message}</Text>
    </Sheet>
  );
}
