import type { ReactElement } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { Row, type RowProps } from '@/components/ui/Row';
import { getDeviceServices } from '@/device/services';
import { formatContact } from '@/lib/guests/format';
import type { Person } from '@/lib/guests/person';

interface PersonRowProps extends Omit<RowProps, 'title' | 'leading'> {
  person: Person;
}

/** Initials and name. The subtitle defaults to the phone or the email. */
export function PersonRow({ person, subtitle, ...rowProps }: PersonRowProps): ReactElement {
  return (
    <Row
      title={person.name}
      subtitle={subtitle ?? formatContact(person, getDeviceServices().locale.region)}
      leading={<Avatar name={person.name} />}
      numberOfLines={1}
      isOnWash
      {...rowProps}
    />
  );
}
