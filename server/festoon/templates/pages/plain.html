{# A page without an event. Extend it with the blocks `title` and `content`. #}
{% extends "pages/base.html" %}
{% block body_attributes %} class="page-plain"{% endblock %}
{% block body %}
<main class="plain">
  <img class="plain-logo" src="{{ assets.favicon_url }}" width="64" height="64" alt="Festoon">
  {% block content %}{% endblock %}
</main>
{% endblock %}
