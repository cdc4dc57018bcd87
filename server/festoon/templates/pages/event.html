{# The card beside or above `content`. Link previews read the head, so it names no guest and no place. #}
{% extends "pages/base.html" %}
{% block html_attributes %} data-design="{{ design.id }}"{% endblock %}
{% block title %}{{ event.title }}{% endblock %}

{% block head %}
<meta property="og:title" content="{{ event.title }}">
<meta property="og:description" content="{% block preview_description %}You’re invited{% if schedule %}: {{ schedule.start }}{% endif %}{% endblock %}">
<meta property="og:image" content="{{ origin }}{{ design.preview_url }}">
<meta property="og:image:width" content="1200">
<meta property="og:image:height" content="630">
<meta property="og:image:alt" content="{{ design.description }}">
<meta property="og:type" content="website">
<meta property="og:site_name" content="Festoon">
<meta name="twitter:card" content="summary_large_image">
{% block theme_color %}
<meta name="theme-color" content="{{ design.theme_color }}">
{% endblock %}
<script type="module" src="{{ assets.script_url }}"></script>
{% endblock %}

{% block body_attributes %} data-token="{{ token }}" data-event-id="{{ event.id }}"{% if opened_report %} data-report-opened="{{ opened_report }}"{% endif %}{% endblock %}

{% block body %}
<main class="layout {% block layout_class %}{% endblock %}">
  <div class="stage">
    <div class="card" data-scene-url="{{ design.scene_url }}">
      <picture>
        <source media="(prefers-reduced-motion: reduce), (scripting: none)" srcset="{{ design.poster_url }}">
        <img class="card-still" src="{{ design.placeholder_url }}" alt="{{ design.description }}" fetchpriority="high">
      </picture>
      <div class="card-scene" aria-hidden="true"></div>
      <div class="card-text">
        {% block card_text %}
        {% set length = event.title | length %}
        <p class="card-line">{% block eyebrow %}You’re invited{% endblock %}</p>
        <h1 class="card-title card-title-{{ 'short' if length <= 10 else 'medium' if length <= 26 else 'long' if length <= 56 else 'longest' }}" dir="auto">{{ event.title }}</h1>
        {% if schedule %}
        <p class="card-line">{{ schedule.full_date if event.has_ended else schedule.card_line }}</p>
        {% endif %}
        {% endblock %}
      </div>
      <button class="icon-button card-toggle" type="button" aria-label="Pause animation"></button>
    </div>
    {% block badge %}{% endblock %}
  </div>
  <div class="content">
    {% block content %}{% endblock %}
  </div>
</main>
<svg hidden>{{ assets.icon_symbols | safe }}</svg>
{% endblock %}
