{% extends "pages/event.html" %}
{% from "pages/parts/attendees.html" import render_attendance %}
{% from "pages/parts/event.html" import render_details, render_message, render_note, render_own_link %}

{% block layout_class %}layout-confirmed{% endblock %}

{% block badge %}
{% set icons = {"yes": "check", "maybe": "circle-question-mark", "no": "x"} %}
<span class="status-badge status-{{ view.reply.status }}"><svg class="icon" aria-hidden="true"><use href="#icon-{{ icons[view.reply.status] }}"/></svg></span>
{% endblock %}

{% block content %}
{% set reply = view.reply %}
{% set headings = {"yes": "See you there", "maybe": "Hope you can come", "no": "We’ll miss you"} %}
<section class="stack centered confirmation" data-status="{{ reply.status }}">
  <h2 class="heading" tabindex="-1">{{ headings[reply.status] }}{% if view.greeting_name %}, <bdi>{{ view.greeting_name }}</bdi>{% endif %}</h2>
  <p class="lead">
    {% if reply.status == "no" %}
    You replied that you can’t make it
    {%- elif reply.status == "maybe" %}
    You replied maybe{% if reply.party_size > 1 %}, party of {{ reply.party_size }}{% endif %}
    {%- else %}
    {{ "Party of %d" % reply.party_size if reply.party_size > 1 else "You’re going" }}
    {%- for dish in view.dishes | selectattr("own_quantity") %}
      {{- ", bringing " if loop.first else " and " if loop.last else ", " -}}
      <bdi>{{ dish.name }}</bdi>{% if dish.own_quantity > 1 %}&nbsp;×{{ dish.own_quantity }}{% endif %}
    {%- endfor %}
    {% endif %}
  </p>
  <a class="text-link" href="/g/{{ token }}?edit#reply">Change my reply</a>
</section>
{{ render_details(event, schedule, none if reply.status == "no" else "/g/" ~ token ~ "/ics", "button-primary") }}
{% if view.needs_own_link %}
{{ render_own_link(origin ~ "/g/" ~ token) }}
{% endif %}
{{ render_attendance(view.attendance) }}

{% if view.dishes and reply.status == "yes" %}
<section aria-labelledby="dishes-heading">
  <h2 class="subheading" id="dishes-heading">On the table</h2>
  <ul class="panel dishes">
    {% for dish in view.dishes %}
    {% set names = (["You"] if dish.own_quantity else []) + dish.other_claimant_names %}
    {% set needed_quantity = dish.available_quantity - dish.own_quantity %}
    <li class="dish-summary">
      <p class="detail-text">
        <bdi>{{ dish.name }}</bdi>
        {% if names %}
        <span class="caption">{% for name in names %}<bdi>{{ name }}</bdi>{{ "" if loop.last else ", " }}{% endfor %}</span>
        {% endif %}
      </p>
      {% if needed_quantity > 0 %}
      <span class="caption dish-needed">{{ needed_quantity }} more needed</span>
      {% else %}
      <span class="pill"><svg class="icon" aria-hidden="true"><use href="#icon-check"/></svg>Covered</span>
      {% endif %}
    </li>
    {% endfor %}
  </ul>
</section>
{% endif %}

{{ render_note(view.note, event) }}
{{ render_message(event.message) }}
{% endblock %}
