import type { ReactElement } from 'react';

import { ContactsScreen } from '@/components/guests/contacts/ContactsScreen';
import { RouteTarget } from '@/components/guests/RouteTarget';

export default function ContactsRoute(): ReactElement {
  return <RouteTarget screen={ContactsScreen} />;
}
