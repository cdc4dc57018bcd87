import Plus from 'lucide-react-native/icons/plus';
import Utensils from 'lucide-react-native/icons/utensils';
import { useState, type ReactElement } from 'react';

import type { Dish } from '@/api/types';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { useDishEditor } from '@/hooks/editor/useDishEditor';
import { useEventSelector } from '@/hooks/events/useEvent';

import { DishRow } from './DishRow';
import { DishSheet } from './DishSheet';
import { EventToggle } from './EventToggle';

interface PotluckCardProps {
  eventId: string;
  suggestedDishes: string[];
}

export function PotluckCard({ eventId, suggestedDishes }: PotluckCardProps): ReactElement {
  const isPotluck = useEventSelector(eventId, (fields) => fields.potluck);
  const editor = useDishEditor(eventId);
  const [sheet, setSheet] = useState<{ dish: Dish | null } | null>(null);

  return (
    <>
      <Card hasRows>
        <EventToggle
          eventId={eventId}
          name="potluck"
          icon={Utensils}
          title="Potluck"
          subtitle="Guests claim what they’ll bring"
        />
        {isPotluck &&
          editor.dishes.map((dish) => (
            <DishRow key={dish.id} dish={dish} editor={editor} onEdit={() => setSheet({ dish })} />
          ))}
        {isPotluck && (
          <Row title="Add a dish" leading={<Icon icon={Plus} />} onPress={() => setSheet({ dish: null })} />
        )}
      </Card>
      {sheet && (
        <DishSheet
          dish={sheet.dish}
          suggestedDishes={suggestedDishes}
          editor={editor}
          onClosed={() => setSheet(null)}
        />
      )}
    </>
  );
}
