{% from "pages/parts/attendees.html" import render_attendee_items %}
{{ render_attendee_items(attendees) }}
