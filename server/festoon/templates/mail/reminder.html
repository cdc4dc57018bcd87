{% extends "mail/layout.html" %}
{% block heading %}{{ title }}{% endblock %}
{% block content %}
<p style="margin:0 0 20px">Hi <bdi>{{ guest_name }}</bdi>, it’s nearly here, and <bdi>{{ host_name }}</bdi> would love to know if you can make it.</p>
<p style="margin:0;color:#ABA198;font-size:11px;letter-spacing:1px">WHEN</p>
<p style="margin:0 0 12px;font-weight:700">{{ start_text }}</p>
{% if place %}
<p style="margin:0;color:#ABA198;font-size:11px;letter-spacing:1px">WHERE</p>
<p dir="auto" style="margin:0;font-weight:700;white-space:pre-line">{{ place }}</p>
{% endif %}
{{ button(url, "View and reply") }}
<p style="margin:0;color:#ABA198;font-size:14px">No app or account needed.</p>
{% endblock %}
{% block footer %}
You’re getting this because <bdi>{{ host_name }}</bdi> invited you.<br />
<a href="{{ opt_out_url }}" style="color:#ABA198">Stop reminders</a>
{% endblock %}
