{# A guest's own page before the event ends. #}
{% extends "pages/event.html" %}
{% block report_opened %}{% if not view.has_opened %} data-report-opened="{{ 'delayed' if view.may_be_invited_by_email else 'immediate' }}"{% endif %}{% endblock %}
