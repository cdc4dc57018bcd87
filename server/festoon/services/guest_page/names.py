import re
import unicodedata
from functools import lru_cache

# Every view of an event lists the same attendees.
NAME_CACHE_SIZE = 4096
ANONYMOUS_NAME = "Guest"
# A host may have typed a phone number or an email address in place of a name, or beside it.
CONTACT_DETAILS = re.compile(r"\S+@\S+|[+(]*\d(?:[\s().-]*\d){5,}")
SEVERAL_PEOPLE = re.compile(r"[&+,/]|\b(?:and|family)\b", re.IGNORECASE)
NAME_PREFIXES = frozenset(
    {
        *("the", "mr", "mrs", "ms", "miss", "mx", "dr", "prof", "coach", "rabbi", "imam"),
        *("pastor", "father", "sister", "aunt", "auntie", "aunty", "uncle", "cousin", "tia"),
        *("tía", "tio", "tío", "grandma", "grandpa", "granny", "nana", "papa"),
    }
)


def remove_contact_details(name: str) -> str:
    remainder = CONTACT_DETAILS.sub("", name)
    return name.strip() if remainder == name else " ".join(remainder.split()).strip(" ,;:-()<>")


@lru_cache(maxsize=NAME_CACHE_SIZE)
def get_public_name(name: str) -> str:
    """The name as other guests may see it."""
    return remove_contact_details(name) or ANONYMOUS_NAME


def get_greeting_name(name: str) -> str:
    """The first name, or all of a name such as "Aunt May" or "Bo & Kim". May be empty."""
    full_name = remove_contact_details(name)
    first_word = next(iter(full_name.split()), "")
    is_first_name = (
        len(first_word) > 1
        and first_word[0].isalpha()
        and not first_word.endswith(".")
        and first_word.lower() not in NAME_PREFIXES
        and not SEVERAL_PEOPLE.search(full_name)
    )
    return first_word if is_first_name else full_name


@lru_cache(maxsize=NAME_CACHE_SIZE)
def get_initials(name: str) -> str:
    words = unicodedata.normalize("NFC", name).split()
    letters = [letter for word in words if (letter := next(filter(str.isalpha, word), ""))]
    return "".join(letters[:1] + letters[1:][-1:]).upper() or "?"
