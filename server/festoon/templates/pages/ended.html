{# `identify_by` says how a visitor on a shared link can reach their own page, which may hold a thank-you card. #}
{% extends "pages/event.html" %}
{% from "pages/parts/forms.html" import render_match_form, render_saved_guests %}

{% block preview_description %}This event has ended{% endblock %}
{% block eyebrow %}That’s a wrap{% endblock %}

{% block content %}
<section class="stack centered">
  <h2 class="heading">This event has ended</h2>
  <p class="lead">It took place on {{ schedule.full_date }}{% if event.host_name %}, hosted by <bdi>{{ event.host_name }}</bdi>{% endif %}. Replies are closed.</p>
  {% if identify_by == "saved guest" %}
  {{ render_saved_guests() }}
  {% endif %}
</section>
{% if identify_by == "phone" %}
{{ render_match_form("Were you there?", "Enter the number that got the text to see if the host left you a card.") }}
{% endif %}
{% endblock %}
