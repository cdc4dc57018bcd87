import type { ReactElement } from 'react';

import { GuestsScreen } from '@/components/guests/GuestsScreen';
import { RouteTarget } from '@/components/guests/RouteTarget';

export default function GuestsRoute(): ReactElement {
  return <RouteTarget screen={GuestsScreen} />;
}
