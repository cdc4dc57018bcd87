import { randomUUID } from 'expo-crypto';

import type { Dish } from '@/api/types';
import { useEventMetadata, useEventSelector } from '@/hooks/events/useEvent';
import { confirm } from '@/store/confirm';
import { editEvent, getEventFields } from '@/store/events';
import { showToast } from '@/store/toast';

export type DishValues = Omit<Dish, 'id'>;

export interface DishEditor {
  dishes: Dish[];
  /** The lowest quantity that still covers what guests have claimed. */
  getMinQuantity: (dishId: string) => number;
  getClaimedQuantity: (dishId: string) => number;
  addDish: (values: DishValues) => void;
  updateDish: (dishId: string, values: Partial<DishValues>) => void;
  deleteDish: (dish: Dish) => Promise<void>;
}

function confirmDeletion({ name }: Dish): Promise<boolean> {
  return confirm({
    title: `Remove ${name}?`,
    message: 'Someone has already signed up to bring it. Their claim is removed when you save your changes.',
    confirmLabel: 'Remove dish',
    cancelLabel: 'Keep it',
    isDestructive: true,
  });
}

export function useDishEditor(eventId: string): DishEditor {
  const dishes = useEventSelector(eventId, (fields) => fields.dishes) ?? [];
  const claimedQuantities = useEventMetadata(eventId, (metadata) => metadata?.claimedQuantities);
  const getClaimedQuantity = (dishId: string): number => claimedQuantities?.[dishId] ?? 0;

  function editDishes(edit: (current: Dish[]) => Dish[]): void {
    editEvent(eventId, { dishes: edit(getEventFields(eventId)?.dishes ?? []) });
  }

  async function deleteDish(dish: Dish): Promise<void> {
    if (getClaimedQuantity(dish.id) > 0 && !(await confirmDeletion(dish))) return;

    const index = dishes.findIndex(({ id }) => id === dish.id);
    const omitDish = (current: Dish[]): Dish[] => current.filter(({ id }) => id !== dish.id);
    const restoreDish = (): void =>
      editDishes((current) => [...omitDish(current).slice(0, index), dish, ...omitDish(current).slice(index)]);
    editDishes(omitDish);
    showToast(`Removed ${dish.name}`, { action: { label: 'Undo', onPress: restoreDish } });
  }

  return {
    dishes,
    getClaimedQuantity,
    getMinQuantity: (dishId) => Math.max(1, getClaimedQuantity(dishId)),
    addDish: (values) => editDishes((current) => [...current, { id: randomUUID(), ...values }]),
    updateDish: (dishId, values) =>
      editDishes((current) => current.map((dish) => (dish.id === dishId ? { ...dish, ...values } : dish))),
    deleteDish,
  };
}
