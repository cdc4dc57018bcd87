{# A guest's own page before the event ends. #}
{% extends "pages/event.html" %}
{% block report_opened %}{% if not view.has_opened %} data-report-opened="{{ 'delayed' if view.may_have_been_emailed else 'immediate' }}"{% endif %}{% endblock %}
