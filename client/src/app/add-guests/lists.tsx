import type { ReactElement } from 'react';

import { RouteTarget } from '@/components/guests/RouteTarget';
import { ListPickerScreen } from '@/components/lists/ListPickerScreen';

export default function ListPickerRoute(): ReactElement {
  return <RouteTarget screen={ListPickerScreen} />;
}
