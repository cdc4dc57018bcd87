import type { EventFields } from '@/api/types';
import { limits } from '@/constants/limits';
import { isEndBeforeStart } from '@/lib/dates/schedule';
import { normalizeSearchText } from '@/lib/search';
import { getLengthError } from '@/lib/text';

export const TEXT_FIELDS = {
  title: { label: 'Title', maxLength: limits.titleLength },
  hostName: { label: 'Hosted by', maxLength: limits.nameLength },
  place: { label: 'Place', maxLength: limits.placeLength },
  message: { label: 'Message', maxLength: limits.messageLength },
} as const;

export type TextFieldName = keyof typeof TEXT_FIELDS;

export const END_BEFORE_START_MESSAGE = 'The end has to be after the start.';

/** Returns the first reason why the server would refuse `fields` as a draft, in the host's words. */
export function getDraftError(fields: EventFields): string | undefined {
  const names = Object.keys(TEXT_FIELDS) as TextFieldName[];
  const longName = names.find((name) => getLengthError(fields[name], TEXT_FIELDS[name].maxLength));
  if (longName) return `“${TEXT_FIELDS[longName].label}” is too long. Shorten it to continue.`;
  return isEndBeforeStart(fields) ? END_BEFORE_START_MESSAGE : undefined;
}

/** An event that guests can open also needs its title. */
export function getIssuedEventError(fields: EventFields): string | undefined {
  return fields.title.trim() === '' ? 'Your invitation needs a title.' : getDraftError(fields);
}

export function hasDishNamed(dishes: EventFields['dishes'], name: string): boolean {
  return dishes.some((dish) => normalizeSearchText(dish.name) === normalizeSearchText(name));
}

export function getDishNameError(name: string, otherDishes: EventFields['dishes']): string | undefined {
  if (name === '') return 'Name the dish';
  if (hasDishNamed(otherDishes, name)) return 'That dish is already on the list';
  return getLengthError(name, limits.dishNameLength);
}
