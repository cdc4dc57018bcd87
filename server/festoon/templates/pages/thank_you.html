{% extends "pages/event.html" %}
{% from "pages/parts/event.html" import render_message %}

{% block html_attributes %}{{ super() }} class="theme-light"{% endblock %}
{% block title %}Thank you · {{ event.title }}{% endblock %}
{% block preview_description %}A thank-you card for you{% endblock %}
{% block theme_color %}{% endblock %}
{% block layout_class %}layout-thank-you{% endblock %}

{% block card_text %}
<p class="card-line" dir="auto">{{ event.title }}</p>
<h1 class="card-title card-title-short">Thank you</h1>
<p class="card-line">{{ schedule.full_date }}</p>
{% endblock %}

{% block content %}
{% set photo_count = thank_you.photo_ids | length %}
{% macro render_prints(start, stop) %}
{% if photo_count > start %}
<ul class="prints">
  {% for photo_id in thank_you.photo_ids[start:stop] %}
  <li><a class="print" href="/g/{{ token }}/photos/{{ photo_id }}"><img src="/g/{{ token }}/photos/{{ photo_id }}" alt="Photo {{ start + loop.index }} of {{ photo_count }}" loading="lazy"></a></li>
  {% endfor %}
</ul>
{% endif %}
{% endmacro %}
{# Up to three prints lie on the card, and the rest follow the letter. #}
{% set first_row_count = 2 if photo_count == 4 else 3 %}
{{ render_prints(0, first_row_count) }}
<section class="stack stack-tight centered letter">
  <h2 class="heading">Dear <bdi>{{ view.greeting_name or "friend" }}</bdi>,</h2>
  {{ render_message(thank_you.message or "Thank you for celebrating with us.") }}
  {% if event.host_name %}
  <p class="letter-signature" dir="auto">{{ event.host_name }}</p>
  {% endif %}
</section>
{{ render_prints(first_row_count, photo_count) }}

{% if photo_count %}
<dialog class="lightbox" aria-label="Photos">
  <form class="lightbox-bar" method="dialog">
    <button class="icon-button" aria-label="Close"><svg class="icon" aria-hidden="true"><use href="#icon-x"/></svg></button>
  </form>
  <div class="lightbox-track" tabindex="0" role="group" aria-label="Photos, full screen">
    {% for photo_id in thank_you.photo_ids %}
    <img src="/g/{{ token }}/photos/{{ photo_id }}" alt="Photo {{ loop.index }} of {{ photo_count }}" loading="lazy">
    {% endfor %}
  </div>
  <div class="lightbox-bar">
    <button class="icon-button" type="button" value="-1" aria-label="Previous photo"><svg class="icon" aria-hidden="true"><use href="#icon-chevron-left"/></svg></button>
    <output></output>
    <button class="icon-button" type="button" value="1" aria-label="Next photo"><svg class="icon" aria-hidden="true"><use href="#icon-chevron-right"/></svg></button>
  </div>
</dialog>
{% endif %}
{% endblock %}
