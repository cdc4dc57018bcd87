{% extends "pages/event.html" %}
{% from "pages/parts/event.html" import render_details, render_message, render_reply_bar %}
{% from "pages/parts/forms.html" import render_match_form %}

{% block content %}
{{ render_message(event.message) }}
{{ render_details(event, schedule, none) }}
<div id="reply">
  {{ render_match_form("Who’s replying?", "This text went to a few people. Enter the number it reached you on.") }}
</div>
{{ render_reply_bar(event, schedule) }}
{% endblock %}
