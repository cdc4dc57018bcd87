import pytest

from festoon.services.guest_page.names import get_greeting_name, get_initials, get_public_name


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("Ann Whitfield", "Ann"),
        ("Jean-Luc Marchand", "Jean-Luc"),
        ("D’Arcy Quinn", "D’Arcy"),
        ("प्रिया शर्मा", "प्रिया"),
        ("Aunt May", "Aunt May"),
        ("Dr. Lee", "Dr. Lee"),
        ("The Okafors", "The Okafors"),
        ("Bo & Kim", "Bo & Kim"),
        ("Park family", "Park family"),
        ("🎉 Sam", "🎉 Sam"),
        ("+1 202 555 0142", ""),
    ],
)
def test_greeting_name(name, expected):
    assert get_greeting_name(name) == expected


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("Bo (from work)", "Bo (from work)"),
        ("Class of 2027", "Class of 2027"),
        ("Bo <bo@example.com>", "Bo"),
        ("Bo, (202) 555-0142", "Bo"),
        ("bo@example.com", "Guest"),
    ],
)
def test_public_name_omits_contact_details(name, expected):
    assert get_public_name(name) == expected


@pytest.mark.parametrize(
    ("name", "expected"),
    [("ann marie lee", "AL"), ("E\u0301mile", "É"), ("🎉 Sam", "S"), ("🎉", "?")],
)
def test_initials(name, expected):
    assert get_initials(name) == expected
