import type { ReactElement } from 'react';

import { RouteTarget } from '@/components/guests/RouteTarget';
import { ListEditorScreen } from '@/components/lists/ListEditorScreen';

export default function ListEditorRoute(): ReactElement {
  return <RouteTarget screen={ListEditorScreen} />;
}
