{% from "pages/parts/forms.html" import render_alert %}

{% macro render_stepper(label, value, max, name=none) %}
<span class="stepper">
  <button class="icon-button" type="button" value="-1" aria-label="Decrease {{ label }}"><svg class="icon" aria-hidden="true"><use href="#icon-minus"/></svg></button>
  <input type="number" inputmode="numeric"{% if name %} name="{{ name }}" id="{{ name }}"{% else %} aria-label="{{ label }}"{% endif %} min="1" max="{{ max }}" value="{{ value }}">
  <button class="icon-button" type="button" value="1" aria-label="Increase {{ label }}"><svg class="icon" aria-hidden="true"><use href="#icon-plus"/></svg></button>
</span>
{% endmacro %}

{% macro render_companion_input(name="", number=1) %}
<input class="input" value="{{ name }}" placeholder="Name" aria-label="Name of guest {{ number }}" maxlength="{{ limits.MAX_NAME_LENGTH }}" dir="auto" autocomplete="off" autocapitalize="words" enterkeyhint="next">
{% endmacro %}

{% macro render_dish(dish) %}
{% set available_quantity = dish.available_quantity %}
<li class="dish">
  <label class="dish-label">
    <span class="checkbox"><input type="checkbox" value="{{ dish.id }}"{% if dish.own_quantity %} checked{% elif not available_quantity %} disabled{% endif %}><svg class="icon" aria-hidden="true"><use href="#icon-check"/></svg></span>
    <span class="detail-text">
      <bdi class="dish-name">{{ dish.name }}</bdi>
      {% if dish.other_claimant_names %}
      <span class="caption">{% for name in dish.other_claimant_names %}<bdi>{{ name }}</bdi>{{ "" if loop.last else ", " }}{% endfor %}</span>
      {% endif %}
    </span>
  </label>
  <span class="caption dish-needed">{{ available_quantity }} more needed</span>
  <span class="pill dish-covered"><svg class="icon" aria-hidden="true"><use href="#icon-check"/></svg>Already covered</span>
  {% if available_quantity > 1 %}
  {{ render_stepper("quantity of " ~ dish.name, dish.own_quantity or 1, available_quantity) }}
  {% endif %}
</li>
{% endmacro %}

{% macro render_reply_form(reply, dishes, host_name) %}
{% set status = reply.status if reply else none %}
<form class="stack form" id="reply-form" method="dialog" autocomplete="off" novalidate{% if not reply %} data-unanswered{% endif %}>
  <fieldset>
    <legend><h2 class="heading">Can you make it?</h2></legend>
    <div class="answers">
      <label class="answer status-yes"><input type="radio" name="status" value="yes"{% if status == "yes" %} checked{% endif %}><svg class="icon" aria-hidden="true"><use href="#icon-check"/></svg>Yes</label>
      <label class="answer status-maybe"><input type="radio" name="status" value="maybe"{% if status == "maybe" %} checked{% endif %}><svg class="icon" aria-hidden="true"><use href="#icon-circle-question-mark"/></svg>Maybe</label>
      <label class="answer status-no"><input type="radio" name="status" value="no"{% if status == "no" %} checked{% endif %}><svg class="icon" aria-hidden="true"><use href="#icon-x"/></svg>No</label>
    </div>
  </fieldset>

  <div class="panel stack when-attending">
    <div class="detail">
      <p class="detail-text"><label for="partySize"><strong>Party size</strong></label><span class="caption">Including you</span></p>
      {{ render_stepper("party size", reply.party_size if reply else 1, limits.MAX_PARTY_SIZE, "partySize") }}
    </div>
    <fieldset class="companions">
      <legend class="label">Who’s coming with you?</legend>
      <div class="companion-inputs">
        {% for name in (reply.companion_names if reply else []) %}
        {{ render_companion_input(name, loop.index) }}
        {% endfor %}
      </div>
    </fieldset>
    <template id="companion-template">{{ render_companion_input() }}</template>
  </div>

  {% if dishes %}
  <fieldset class="when-yes">
    <legend class="label">Bring a dish</legend>
    <ul class="panel dishes">
      {% for dish in dishes %}{{ render_dish(dish) }}{% endfor %}
    </ul>
  </fieldset>
  {% endif %}

  <div class="stack stack-tight when-answered">
    <div class="note-field">
      <svg class="icon" aria-hidden="true"><use href="#icon-pen-line"/></svg>
      {# A parser drops one line break after the start tag, so a note's own first one survives. #}
      <textarea class="input" name="noteToHost" rows="1" maxlength="{{ limits.MAX_NOTE_LENGTH }}" dir="auto" placeholder="Add a note for {{ host_name if 0 < host_name | length <= 20 else 'the host' }}" aria-label="Note to the host" data-fields="noteToHost" aria-errormessage="note-error">
{{ reply.note_to_host if reply else "" }}</textarea>
    </div>
    <p class="field-error" id="note-error" role="alert"></p>
  </div>
  {{ render_alert() }}
  <button class="button button-primary when-answered">{{ "Update reply" if reply else "Send reply" }}</button>
</form>
{% endmacro %}
