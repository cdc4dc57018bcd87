import type { ReactElement, ReactNode } from 'react';

import { getDeviceServices } from '@/device/services';
import { getAlreadyAddedLabel, useIsAlreadyAdded } from '@/hooks/guests/usePeople';
import { toPersonInput } from '@/hooks/guests/usePersonForm';
import { useSheetValue } from '@/hooks/ui/useSheetValue';
import { getContactOptions, type ContactOptions, type ListedContact } from '@/lib/guests/contacts';
import { formatContact } from '@/lib/guests/format';
import type { Person } from '@/lib/guests/person';
import { validatePerson, type PersonError, type PersonInput } from '@/lib/guests/validatePerson';
import type { PeopleTarget } from '@/store/people';

import { PeopleSelectList } from '../PeopleSelectList';
import { CompleteContactSheet } from './CompleteContactSheet';
import { ContactChoiceSheet } from './ContactChoiceSheet';

/** The details chosen for each selected contact, by contact ID. */
export type ContactSelection = ReadonlyMap<string, Person>;

interface ContactPickerProps {
  target: PeopleTarget;
  contacts: ListedContact[];
  selection: ContactSelection;
  onChange: (selection: ContactSelection) => void;
  header?: ReactNode;
}

function getSearchText({ searchText }: ListedContact): string {
  return searchText;
}

/** The values that the host must choose between: the phones, or the emails of a contact without a phone. */
function getAlternatives({ phones, emails }: ContactOptions): string[] {
  return phones.length > 0 ? phones : emails;
}

export function ContactPicker({ target, contacts, selection, onChange, header }: ContactPickerProps): ReactElement {
  const { region } = getDeviceServices().locale;
  const isAlreadyAdded = useIsAlreadyAdded(target);
  const choiceSheet = useSheetValue<{ id: string; name: string; options: ContactOptions }>();
  const completionSheet = useSheetValue<{ id: string; input: PersonInput; errors: PersonError[] }>();

  function selectPerson(contactId: string, person: Person): void {
    onChange(new Map(selection).set(contactId, person));
  }

  function selectContact({ id, contact }: ListedContact): void {
    const options = getContactOptions(contact, region);
    const input =
      getAlternatives(options).length > 0
        ? toPersonInput({ name: contact.name, phone: options.phones[0], email: options.emails[0] })
        : { name: contact.name, phone: contact.phones[0] ?? '', email: contact.emails[0] ?? '' };
    const { person, errors } = validatePerson(input, region);
    if (!person) completionSheet.open({ id, input, errors });
    else if (getAlternatives(options).length > 1) choiceSheet.open({ id, name: person.name, options });
    else selectPerson(id, person);
  }

  function getSubtitle({ id, name, contact }: ListedContact): string {
    const selectedPerson = selection.get(id);
    if (selectedPerson) return formatContact(selectedPerson, region);
    const options = getContactOptions(contact, region);
    const otherCount = getAlternatives(options).length - 1;
    if (otherCount < 0) return 'Needs a full number or email';
    if (contact.name.trim() === '') return 'Needs a name';
    const firstContact = formatContact({ name, phone: options.phones[0], email: options.emails[0] }, region);
    return otherCount > 0 ? `${firstContact} and ${otherCount} more` : firstContact;
  }

  function getDisabledLabel({ id, name, contact }: ListedContact): string | undefined {
    if (selection.has(id)) return undefined;
    const { phones, emails } = getContactOptions(contact, region);
    const isAdded =
      phones.some((phone) => isAlreadyAdded({ name, phone })) ||
      emails.some((email) => isAlreadyAdded({ name, email }));
    return isAdded ? getAlreadyAddedLabel(target) : undefined;
  }

  const { value: choice } = choiceSheet;
  const { value: completion } = completionSheet;
  return (
    <>
      <PeopleSelectList
        people={contacts}
        selectedIds={new Set(selection.keys())}
        onChange={(ids) => onChange(new Map([...selection].filter(([id]) => ids.has(id))))}
        onSelect={selectContact}
        getSubtitle={getSubtitle}
        getDisabledLabel={getDisabledLabel}
        getSearchText={getSearchText}
        hasSelectAll={false}
        header={header}
      />
      {choice && (
        <ContactChoiceSheet
          name={choice.name}
          options={choice.options}
          isOpen={choiceSheet.isOpen}
          onClose={choiceSheet.close}
          onChoose={(person) => selectPerson(choice.id, person)}
        />
      )}
      {completion && (
        <CompleteContactSheet
          key={completionSheet.key}
          input={completion.input}
          errors={completion.errors}
          isOpen={completionSheet.isOpen}
          onClose={completionSheet.close}
          onChoose={(person) => selectPerson(completion.id, person)}
        />
      )}
    </>
  );
}
