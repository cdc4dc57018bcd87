{% extends "pages/event.html" %}
{% from "pages/parts/event.html" import render_details, render_message, render_reply_bar %}
{% from "pages/parts/forms.html" import render_alert, render_field, render_saved_guests %}

{% block content %}
{{ render_message(event.message) }}
{{ render_details(event, schedule, "/g/" ~ token ~ "/ics") }}
<div id="reply">
  {% if view.is_full %}
  <section class="stack centered">
    <h2 class="heading">This guest list is full</h2>
    <p class="lead">No more guests can join through this link right now. If you’d like to come, let <bdi>{{ event.host_name or "the host" }}</bdi> know.</p>
    {{ render_saved_guests() }}
  </section>
  {% else %}
  <form class="stack form" id="join-form" method="dialog" novalidate>
    <div class="stack stack-tight">
      <h2 class="heading">Who’s replying?</h2>
      <p class="lead">Add your name, then say if you can make it.</p>
    </div>
    {{ render_saved_guests() }}
    {{ render_field("name", "Your name", "name", {"autocomplete": "name", "autocapitalize": "words", "maxlength": limits.MAX_NAME_LENGTH, "required": ""}) }}
    {{ render_field("contact", "Phone or email (optional)", "phone email", {"inputmode": "email", "autocomplete": "email", "autocapitalize": "off", "spellcheck": "false"}, "Only the host sees this, to reach you if plans change.") }}
    {{ render_alert() }}
    <button class="button button-primary">Continue</button>
  </form>
  {% endif %}
</div>
{% if not view.is_full %}
{{ render_reply_bar(event, schedule) }}
{% endif %}
{% endblock %}
