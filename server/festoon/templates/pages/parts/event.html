{% macro render_note(note, event) %}
{% if note %}
<figure class="note">
  <blockquote class="multiline">{{ note }}</blockquote>
  {% if event.host_name %}
  <figcaption><bdi>{{ event.host_name }}</bdi></figcaption>
  {% endif %}
</figure>
{% endif %}
{% endmacro %}

{% macro render_message(message) %}
{% if message.strip() %}
<p class="message multiline">{{ message.strip() }}</p>
{% endif %}
{% endmacro %}

{% macro render_updated_badge(event) %}
{% if event.details_updated_at %} <span class="pill pill-accent">Updated</span>{% endif %}
{% endmacro %}

{# `calendar_class` styles the link to `calendar_url`, which is none where the token has no calendar file. #}
{% macro render_details(event, schedule, calendar_url, calendar_class="button-small") %}
<section class="panel stack details" aria-label="Details">
  {# A title this long is set small on the card. #}
  {% if event.title | length > 40 %}
  <p class="subheading multiline" aria-hidden="true"><strong>{{ event.title }}</strong></p>
  {% endif %}
  <div class="detail">
    <span class="icon-tile"><svg class="icon" aria-hidden="true"><use href="#icon-calendar"/></svg></span>
    <p class="detail-text">
      <strong>
        {% if schedule %}
        <time id="start-time" datetime="{{ schedule.start_iso }}" data-utc-offset-minutes="{{ schedule.utc_offset_minutes }}">{{ schedule.start }}</time>
        {% else %}
        Date to be announced
        {% endif %}
        {{ render_updated_badge(event) }}
      </strong>
      {% if schedule and schedule.end %}
      <span class="caption">Until {{ schedule.end }}</span>
      {% endif %}
      {% if schedule %}
      <span class="caption zone">{{ schedule.zone_name }}<span id="local-time"></span></span>
      {% endif %}
      {% if event.host_name %}
      <span class="caption">Hosted by <bdi>{{ event.host_name }}</bdi></span>
      {% endif %}
    </p>
  </div>
  {% if event.place.strip() %}
  {% set place = event.place.strip() %}
  {% set first_line, separator, other_lines = place.partition("\n" if "\n" in place else ", ") %}
  <div class="detail">
    <span class="icon-tile"><svg class="icon" aria-hidden="true"><use href="#icon-map-pin"/></svg></span>
    <p class="detail-text">
      <strong dir="auto">{{ first_line }}</strong>
      {% if other_lines %}
      <span class="caption multiline">{{ other_lines }}</span>
      {% endif %}
    </p>
  </div>
  {% endif %}
  {% if schedule and calendar_url %}
  <a class="button {{ calendar_class }}" href="{{ calendar_url }}"><svg class="icon" aria-hidden="true"><use href="#icon-calendar-plus"/></svg>Add to calendar</a>
  {% endif %}
</section>
{% endmacro %}

{% macro render_reply_bar(event, schedule) %}
<div class="reply-bar">
  <p class="detail-text" aria-hidden="true">
    {% if schedule %}
    <strong>{{ schedule.short_start }}<span class="zone"> {{ schedule.zone_abbreviation }}</span>{{ render_updated_badge(event) }}</strong>
    {% endif %}
    <span class="caption" dir="auto">{{ event.place }}</span>
  </p>
  <a class="button button-primary" href="#reply">Reply<svg class="icon" aria-hidden="true"><use href="#icon-arrow-down"/></svg></a>
</div>
{% endmacro %}

{% macro render_own_link(url) %}
<section class="panel stack">
  <div class="detail">
    <span class="icon-tile"><svg class="icon" aria-hidden="true"><use href="#icon-link"/></svg></span>
    <p class="detail-text">
      <label for="own-link"><strong>Your own link</strong></label>
      <span class="caption">Keep it to come back to your reply.</span>
    </p>
  </div>
  <div class="own-link">
    <input class="input" id="own-link" value="{{ url }}" readonly>
    <button class="button button-small" type="button" aria-live="polite">Copy</button>
  </div>
</section>
{% endmacro %}
