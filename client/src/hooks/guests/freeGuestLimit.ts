import { limits } from '@/constants/limits';
import { getAccount } from '@/hooks/account/useAccount';
import { requestUnlock } from '@/hooks/unlock/requestUnlock';
import { exceedsGuestLimit } from '@/lib/plan';
import { requestGuestChoice } from '@/store/guestChoice';
import { createHasLinkPredicate, editPeople, getPeople, type PeopleTarget, type StoredPerson } from '@/store/people';

export function exceedsFreeLimit(target: PeopleTarget, count: number): boolean {
  return target.kind === 'event' && !getAccount()?.unlocked && exceedsGuestLimit(count, false);
}

/** Offers Unlock All or a choice among `guests`. Resolves to the IDs to leave out, or to null when the host cancels. */
export async function resolveFreeLimit(
  target: PeopleTarget,
  guests: StoredPerson[],
): Promise<ReadonlySet<string> | null> {
  const lockedIds = new Set(guests.filter(createHasLinkPredicate(target)).map(({ id }) => id));
  const currentIds = getPeople(target).map(({ id }) => id);
  const isAlreadyOverLimit = currentIds.length > limits.freeGuestCount;
  const canChoose = lockedIds.size < limits.freeGuestCount || isAlreadyOverLimit;
  const result = await requestUnlock({ kind: 'guests', guestCount: guests.length, canChoose });
  if (result !== 'choose') return result === 'unlocked' ? new Set() : null;

  const initialIds = isAlreadyOverLimit ? lockedIds : new Set(currentIds);
  const keptIds = await requestGuestChoice({ guests, initialIds, lockedIds });
  return keptIds && new Set(guests.map(({ id }) => id).filter((id) => !keptIds.has(id)));
}

/** Brings an event that is already over the free limit within the plan. Resolves to false when the host cancels. */
export async function ensureWithinPlan(eventId: string): Promise<boolean> {
  const target: PeopleTarget = { kind: 'event', id: eventId };
  const guests = getPeople(target);
  if (!exceedsFreeLimit(target, guests.length)) return true;
  const excludedIds = await resolveFreeLimit(target, guests);
  if (excludedIds?.size) editPeople(target, (people) => people.filter(({ id }) => !excludedIds.has(id)));
  return excludedIds !== null;
}
