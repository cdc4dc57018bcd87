from collections.abc import Iterable, Mapping
from typing import Protocol

from festoon.errors import InvalidInputError


class ContactDetails(Protocol):
    @property
    def name(self) -> str: ...
    @property
    def phone(self) -> str | None: ...
    @property
    def email(self) -> str | None: ...


def get_contact_keys(contact: ContactDetails) -> list[tuple[str, str]]:
    """Return the `(field name, value)` pairs by which two contacts count as duplicates."""
    values = {"phone": contact.phone, "email": contact.email}
    return [(field_name, value.lower()) for field_name, value in values.items() if value]


def check_contacts(
    contacts_by_path: Mapping[str, ContactDetails], accepted_contacts: Iterable[ContactDetails] = ()
) -> None:
    """Require a phone or email of each contact, and refuse one that repeats another's."""
    names_by_key = {
        key: contact.name for contact in accepted_contacts for key in get_contact_keys(contact)
    }
    for path, contact in contacts_by_path.items():
        keys = get_contact_keys(contact)
        if not keys:
            raise InvalidInputError(
                {f"{path}.phone": f"Add a phone number or email for {contact.name}."},
                code="contact_required",
            )
        for key in keys:
            field_name, _ = key
            if key in names_by_key:
                message = f"{contact.name} has the same {field_name} as {names_by_key[key]}."
                raise InvalidInputError({f"{path}.{field_name}": message}, code="duplicate_contact")
            names_by_key[key] = contact.name
