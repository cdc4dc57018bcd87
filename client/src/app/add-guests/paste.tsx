import type { ReactElement } from 'react';

import { PasteScreen } from '@/components/guests/paste/PasteScreen';
import { RouteTarget } from '@/components/guests/RouteTarget';

export default function PasteRoute(): ReactElement {
  return <RouteTarget screen={PasteScreen} />;
}
