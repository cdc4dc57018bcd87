{% extends "pages/plain.html" %}
{% block title %}Invitation unavailable{% endblock %}
{% block content %}
<h1>This invitation is no longer available</h1>
<p>The host may have changed their plans, or the link may be missing a few characters. If you were expecting an invitation, ask them to send it again.</p>
{% endblock %}
