"""An event's date and time as the guest page words them, always in the event's own zone."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import lru_cache
from zoneinfo import ZoneInfo

from babel.dates import format_datetime, get_timezone_name

LOCALE = "en_US"
NO_BREAK_SPACE = "\u00a0"


@dataclass(frozen=True)
class Schedule:
    start_iso: str
    utc_offset_minutes: int
    card_line: str
    full_date: str
    start: str
    short_start: str
    end: str | None
    zone_name: str
    zone_abbreviation: str


def format_pattern(value: datetime, pattern: str) -> str:
    return format_datetime(value, pattern, locale=LOCALE)


def format_time(value: datetime) -> str:
    return format_pattern(value, f"{'h:mm' if value.minute else 'h'}{NO_BREAK_SPACE}a")


def format_date_and_time(value: datetime, current_year: int) -> str:
    pattern = "EEEE, MMMM d" if value.year == current_year else "EEEE, MMMM d, y"
    return f"{format_pattern(value, pattern)} at {format_time(value)}"


def format_end(start: datetime, end: datetime, current_year: int) -> str:
    """A party that runs past midnight needs no second date."""
    is_same_night = end.date() == start.date() or end - start <= timedelta(hours=12)
    return format_time(end) if is_same_night else format_date_and_time(end, current_year)


def get_utc_offset(value: datetime) -> timedelta:
    return value.utcoffset() or timedelta()


def get_zone_name(value: datetime) -> str:
    """Compares offsets, because Ireland's `dst()` is nonzero in winter and would swap its names."""
    winter_offset = min(get_utc_offset(value.replace(month=month, day=1)) for month in (1, 7))
    is_daylight = get_utc_offset(value) > winter_offset
    return get_timezone_name(
        value, locale=LOCALE, zone_variant="daylight" if is_daylight else "standard"
    )


# Babel's formatting is slow, and all guests of an event share the result.
@lru_cache(maxsize=1024)
def format_schedule(
    start_at: datetime, end_at: datetime | None, timezone: str, current_year: int
) -> Schedule:
    zone = ZoneInfo(timezone)
    start = start_at.astimezone(zone)
    return Schedule(
        start_iso=start.isoformat(timespec="seconds"),
        utc_offset_minutes=get_utc_offset(start) // timedelta(minutes=1),
        card_line=f"{format_pattern(start, 'EEE, MMM d')} · {format_time(start)}",
        full_date=format_pattern(start, "MMMM d, y"),
        start=format_date_and_time(start, current_year),
        short_start=f"{format_pattern(start, 'EEE, MMM d')} at {format_time(start)}",
        end=format_end(start, end_at.astimezone(zone), current_year) if end_at else None,
        zone_name=get_zone_name(start),
        zone_abbreviation=start.strftime("%Z" if start.strftime("%Z").isalpha() else "GMT%Z"),
    )
