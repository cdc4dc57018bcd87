{% extends "pages/event.html" %}
{% from "pages/parts/attendees.html" import render_attendance %}
{% from "pages/parts/event.html" import render_details, render_message, render_note, render_own_link, render_reply_bar %}
{% from "pages/parts/reply_form.html" import render_reply_form %}

{% block content %}
<div class="stack">
  <h2 class="heading centered">Hi <bdi>{{ view.greeting_name or "there" }}</bdi></h2>
  {{ render_note(view.note, event) }}
</div>
{{ render_message(event.message) }}
{{ render_details(event, schedule, "/g/" ~ token ~ "/ics") }}
<div class="stack" id="reply">
  {{ render_reply_form(view.reply, view.dishes, event.host_name) }}
  {% if view.reply %}
  <a class="text-link" href="/g/{{ token }}">Keep my reply as it is</a>
  {% endif %}
</div>
{% if view.needs_own_link %}
{{ render_own_link(origin ~ "/g/" ~ token) }}
{% endif %}
{{ render_attendance(view.attendance) }}
{{ render_reply_bar(event, schedule) }}
{% endblock %}
