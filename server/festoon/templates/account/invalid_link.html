{% extends "pages/plain.html" %}
{% block title %}This link doesn’t work{% endblock %}
{% block content %}
<h1>This link doesn’t work</h1>
<p>It may have expired, or lost a few characters on the way. Open it again from the email, or ask for a new one in the Festoon app.</p>
{% endblock %}
