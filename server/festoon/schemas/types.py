"""Field types shared by every request. Their messages are shown beside the field."""

import re
from collections.abc import Sequence
from datetime import UTC, datetime
from typing import Annotated, Protocol
from uuid import UUID
from zoneinfo import available_timezones

from email_validator import EmailNotValidError, validate_email
from pydantic import (
    AfterValidator,
    AwareDatetime,
    BeforeValidator,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)

from festoon import limits

# PostgreSQL stores neither NUL nor a lone surrogate.
UNSTORABLE_CHARACTER = re.compile(r"[\x00\ud800-\udfff]")
E164_NUMBER = re.compile(r"\+[1-9][0-9]{4,18}")
TIME_ZONE_NAMES = frozenset(available_timezones())
INVALID_EMAIL_MESSAGE = "Enter an email address like name@example.com."
MIN_YEAR = 1970
MAX_YEAR = 2200
MAX_REVISION = 2**31 - 1


class Identified(Protocol):
    @property
    def id(self) -> UUID: ...


def reject_repeated_ids(items: Sequence[Identified]) -> Sequence[Identified]:
    if len({item.id for item in items}) < len(items):
        raise ValueError("The same item is in this list twice.")
    return items


def reject_unstorable_characters(value: object) -> object:
    if isinstance(value, str) and UNSTORABLE_CHARACTER.search(value):
        raise ValueError("This has a character that can't be saved. Try typing it again.")
    return value


def reject_blank_name(value: str) -> str:
    if not value.strip():
        raise ValueError("Enter a name.")
    return value


def normalize_email(value: str) -> str:
    # Some mail servers decode an RFC 2047 encoded word, and so deliver to another address.
    if "=?" in value:
        raise ValueError(INVALID_EMAIL_MESSAGE)
    try:
        return validate_email(value.strip(), check_deliverability=False).normalized.lower()
    except EmailNotValidError as error:
        raise ValueError(INVALID_EMAIL_MESSAGE) from error


def check_email(value: str) -> str:
    normalize_email(value)
    return value.strip()


def check_phone(value: str) -> str:
    if not E164_NUMBER.fullmatch(value):
        raise ValueError("Enter a phone number with its country code, like +1 212 555 0123.")
    return value


def check_time_zone(value: str) -> str:
    if value not in TIME_ZONE_NAMES:
        raise ValueError("Choose a time zone from the list.")
    return value


def normalize_instant(value: datetime) -> datetime:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"Choose a date between {MIN_YEAR} and {MAX_YEAR}.")
    return value.astimezone(UTC).replace(microsecond=value.microsecond // 1000 * 1000)


def format_instant(value: datetime) -> str:
    """Match JavaScript's `toISOString`, so that the app can compare instants as strings."""
    return value.isoformat(timespec="milliseconds").replace("+00:00", "Z")


# Listed after the length constraint, so that the constraint stays in the JSON schema.
STORABLE = BeforeValidator(reject_unstorable_characters)
UNIQUE_IDS = AfterValidator(reject_repeated_ids)

Text = Annotated[str, STORABLE]
Title = Annotated[str, Field(max_length=limits.MAX_TITLE_LENGTH), STORABLE]
Place = Annotated[str, Field(max_length=limits.MAX_PLACE_LENGTH), STORABLE]
Message = Annotated[str, Field(max_length=limits.MAX_MESSAGE_LENGTH), STORABLE]
Note = Annotated[str, Field(max_length=limits.MAX_NOTE_LENGTH), STORABLE]
DishName = Annotated[str, Field(max_length=limits.MAX_DISH_NAME_LENGTH), STORABLE]
Name = Annotated[str, Field(max_length=limits.MAX_NAME_LENGTH), STORABLE]
RequiredName = Annotated[Name, AfterValidator(reject_blank_name)]

EmailText = Annotated[str, Field(max_length=limits.MAX_EMAIL_LENGTH), STORABLE]
NormalizedEmail = Annotated[EmailText, AfterValidator(normalize_email)]
# Keeps its letter case: a synced document must come back as it was uploaded.
ContactEmail = Annotated[EmailText, AfterValidator(check_email)]
Phone = Annotated[Text, AfterValidator(check_phone), Field(description="E.164")]

CatalogId = Annotated[str, StringConstraints(pattern=r"^[a-z0-9-]{1,64}$")]
TimeZoneName = Annotated[Text, AfterValidator(check_time_zone)]
Revision = Annotated[int, Field(ge=0, le=MAX_REVISION)]
Instant = Annotated[
    AwareDatetime,
    AfterValidator(normalize_instant),
    PlainSerializer(format_instant, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
