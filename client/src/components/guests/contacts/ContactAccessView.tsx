import BookUser from 'lucide-react-native/icons/book-user';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { EmptyView } from '@/components/ui/EmptyView';
import { ErrorView } from '@/components/ui/ErrorView';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { getDeviceServices } from '@/device/services';
import type { AddressBook } from '@/hooks/guests/useAddressBook';

const CONTENT_BY_PERMISSION = {
  undetermined: {
    icon: BookUser,
    title: 'Pick from your contacts',
    message: 'Your address book stays on this device. Only the people you choose are saved.',
    actionLabel: 'Continue',
  },
  denied: {
    icon: Lock,
    title: 'Contacts access is off',
    message: 'Allow access to pick people from your contacts. Only the people you choose are saved.',
    actionLabel: 'Allow access',
  },
  blocked: {
    icon: Lock,
    title: 'Contacts access is off',
    message: 'Open Settings, choose Contacts and allow Festoon. Then come back here.',
    actionLabel: 'Open Settings',
  },
};

interface ContactAccessViewProps {
  addressBook: AddressBook;
  onAddByHand: () => void;
}

/** Every state of the contact picker in which it has no contacts to show. */
export function ContactAccessView({ addressBook, onAddByHand }: ContactAccessViewProps): ReactElement {
  const { state, reload, requestAccess, extendAccess } = addressBook;
  const addByHandAction = { label: 'Add by hand', onPress: onAddByHand };

  if (state.status === 'ready' && state.isLimited) {
    return (
      <EmptyView
        icon={BookUser}
        title="No contacts shared yet"
        message="Festoon sees only the contacts you share with it."
        action={{ label: 'Share contacts', onPress: extendAccess }}
        secondaryAction={addByHandAction}
      />
    );
  }
  if (state.status === 'ready') {
    return (
      <EmptyView
        icon={BookUser}
        title="No contacts to invite"
        message="No one in this device’s contacts has a phone number or an email."
        action={addByHandAction}
      />
    );
  }
  if (state.status !== 'unavailable') {
    return state.status === 'loading' ? (
      <SkeletonRows label="Loading contacts" count={8} />
    ) : (
      <ErrorView title="Your contacts didn’t load" message="The device couldn’t read them just now." onRetry={reload} />
    );
  }

  const { actionLabel, ...content } = CONTENT_BY_PERMISSION[state.permission];
  const onPress =
    state.permission === 'blocked' ? () => void getDeviceServices().linking.openSettings() : requestAccess;
  return <EmptyView {...content} action={{ label: actionLabel, onPress }} secondaryAction={addByHandAction} />;
}
