{% macro render_attendee_items(attendees) %}
{% for attendee in attendees %}
<li class="attendee"><span class="avatar" aria-hidden="true">{{ attendee.initials }}</span><bdi>{{ "You" if attendee.is_viewer else attendee.name }}</bdi>{% if attendee.party_size > 1 %} <span class="attendee-companions">+{{ attendee.party_size - 1 }}</span>{% endif %}</li>
{% endfor %}
{% endmacro %}

{% macro render_attendance(attendance) %}
{% if attendance and attendance.attendee_count %}
<section class="stack" aria-labelledby="attendees-heading">
  <div class="section-header">
    <h2 class="subheading" id="attendees-heading">Who’s coming</h2>
    <p class="caption">{{ "{:,}".format(attendance.headcount) }} {{ "person" if attendance.headcount == 1 else "people" }}</p>
  </div>
  <ul class="attendees" id="attendee-list" tabindex="-1">
    {{ render_attendee_items(attendance.first_attendees) }}
  </ul>
  {% if attendance.attendee_count > attendance.first_attendees | length %}
  <button class="text-link" id="show-all-attendees" type="button">Show everyone</button>
  {% endif %}
</section>
{% endif %}
{% endmacro %}
