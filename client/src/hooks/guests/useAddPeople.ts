import { useRef } from 'react';

import type { Guest } from '@/api/types';
import { goBack } from '@/hooks/navigation';
import type { Person } from '@/lib/guests/person';
import type { PeopleTarget } from '@/store/people';

import { addPeople } from './peopleActions';

/** Returns the action of an add-guests screen: it adds the people and leaves, or stays when nothing was saved. */
export function useAddPeople(target: PeopleTarget, source: Guest['source']): (people: Person[]) => Promise<boolean> {
  // A second press during the screen's exit would add everyone again and go back twice.
  const isBusy = useRef(false);
  return async (people) => {
    if (isBusy.current) return false;
    isBusy.current = true;
    const isSaved = await addPeople(target, people, source);
    if (isSaved) goBack();
    else isBusy.current = false;
    return isSaved;
  };
}
