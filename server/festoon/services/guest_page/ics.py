import re
from datetime import UTC

import icalendar

from festoon.clock import get_current_time
from festoon.errors import NotFoundError
from festoon.services.event_status import DEFAULT_EVENT_DURATION
from festoon.services.guest_page.views import EventView

# RFC 5545 allows no control character in text, apart from tab and the escaped line break.
CONTROL_CHARACTERS = re.compile(r"[\x00-\x08\x0b-\x1f\x7f]")


def normalize_text(text: str) -> str:
    return CONTROL_CHARACTERS.sub("", "\n".join(text.strip().splitlines()))


def create_ics(event: EventView) -> bytes:
    """The file holds no token, because calendars are often shared."""
    if event.start_at is None:
        raise NotFoundError("This event has no date yet.")
    end_at = event.end_at or event.start_at + DEFAULT_EVENT_DURATION
    host_line = f"Hosted by {event.host_name}" if event.host_name.strip() else ""

    entry = icalendar.Event()
    entry.add("uid", f"{event.id}@festoon")
    entry.add("sequence", event.calendar_sequence)
    entry.add("dtstamp", get_current_time())
    entry.add("dtstart", event.start_at.astimezone(UTC))
    entry.add("dtend", end_at.astimezone(UTC))
    for name, text in (
        ("summary", event.title),
        ("location", event.place),
        ("description", f"{event.message}\n\n{host_line}"),
    ):
        if value := normalize_text(text):
            entry.add(name, value)

    calendar = icalendar.Calendar()
    calendar.add("prodid", "-//Festoon//Invitation//EN")
    calendar.add("version", "2.0")
    calendar.add("method", "PUBLISH")
    calendar.add_component(entry)
    return bytes(calendar.to_ical())
