from datetime import datetime

import pytest

from festoon.services.guest_page.schedule import format_schedule


def create_schedule(start="2027-07-17T22:00Z", end=None, timezone="America/New_York"):
    end_at = end and datetime.fromisoformat(end)
    return format_schedule(datetime.fromisoformat(start), end_at, timezone, 2027)


@pytest.mark.parametrize(
    ("timezone", "expected"),
    [
        ("America/New_York", "Saturday, July 17 at 6\xa0PM"),
        ("Asia/Kolkata", "Sunday, July 18 at 3:30\xa0AM"),
    ],
)
def test_start_is_wall_clock_time_in_the_events_zone(timezone, expected):
    assert create_schedule(timezone=timezone).start == expected


def test_start_in_another_year_names_the_year():
    assert create_schedule("2028-01-01T17:00Z").start == "Saturday, January 1, 2028 at 12\xa0PM"


@pytest.mark.parametrize(
    ("end", "expected"),
    [("2027-07-18T05:00Z", "1\xa0AM"), ("2027-07-19T15:00Z", "Monday, July 19 at 11\xa0AM")],
)
def test_end_names_its_date_only_after_the_same_night(end, expected):
    assert create_schedule(end=end).end == expected


@pytest.mark.parametrize(
    ("start", "timezone", "expected"),
    [
        ("2027-07-17T22:00Z", "America/New_York", ("Eastern Daylight Time", "EDT", -240)),
        ("2027-01-17T22:00Z", "America/New_York", ("Eastern Standard Time", "EST", -300)),
        ("2027-07-17T22:00Z", "Europe/Dublin", ("Irish Standard Time", "IST", 60)),
        ("2027-01-17T22:00Z", "Europe/Dublin", ("Greenwich Mean Time", "GMT", 0)),
        ("2027-07-17T22:00Z", "Asia/Dubai", ("Gulf Standard Time", "GMT+04", 240)),
    ],
)
def test_zone_is_named_as_on_the_day_of_the_event(start, timezone, expected):
    schedule = create_schedule(start, timezone=timezone)

    assert (schedule.zone_name, schedule.zone_abbreviation, schedule.utc_offset_minutes) == expected
