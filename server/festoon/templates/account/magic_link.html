{% extends "pages/plain.html" %}
{% block title %}Sign in to Festoon{% endblock %}
{% block content %}
<h1>Sign in to Festoon</h1>
<p>Continue in the app as <strong>{{ email }}</strong>.</p>
<a class="button button-primary" href="{{ app_url }}">Open Festoon</a>
<h2>Is the app on another device?</h2>
<p>Type the code <strong>{{ code }}</strong> there. It works once, for {{ lifetime_minutes }} minutes after the email was sent.</p>
{% endblock %}
