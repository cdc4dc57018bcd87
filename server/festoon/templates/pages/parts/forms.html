{% macro render_alert() %}
<div class="alert" role="alert" hidden><svg class="icon" aria-hidden="true"><use href="#icon-circle-alert"/></svg><p></p></div>
<noscript><p class="caption centered">Turn on JavaScript in your browser to reply.</p></noscript>
{% endmacro %}

{# `fields` names the request fields whose errors appear under this input. #}
{% macro render_field(name, label, fields, attributes, hint=none) %}
<div class="stack stack-tight">
  <label class="label" for="{{ name }}">{{ label }}</label>
  <input class="input" id="{{ name }}" name="{{ name }}" dir="auto" data-fields="{{ fields }}" aria-describedby="{{ name }}-error{% if hint %} {{ name }}-hint{% endif %}" aria-errormessage="{{ name }}-error"{{ attributes | xmlattr }}>
  <p class="field-error" id="{{ name }}-error" role="alert"></p>
  {% if hint %}
  <p class="caption" id="{{ name }}-hint">{{ hint }}</p>
  {% endif %}
</div>
{% endmacro %}

{# The script lists the guests who joined or were matched on this browser. #}
{% macro render_saved_guests() %}
<div class="stack saved-guests"></div>
<template id="saved-guest-template"><a class="button"><span>Continue as <bdi></bdi></span><svg class="icon" aria-hidden="true"><use href="#icon-chevron-right"/></svg></a></template>
{% endmacro %}

{% macro render_match_form(heading, explanation) %}
<form class="stack form" id="match-form" method="dialog" novalidate>
  <div class="stack stack-tight">
    <h2 class="heading">{{ heading }}</h2>
    <p class="lead">{{ explanation }}</p>
  </div>
  {{ render_saved_guests() }}
  {{ render_field("phone", "Your phone number", "phone", {"type": "tel", "autocomplete": "tel", "maxlength": 60, "required": ""}, "We only use it to find you on the guest list.") }}
  {{ render_alert() }}
  <button class="button button-primary">Continue</button>
</form>
{% endmacro %}
