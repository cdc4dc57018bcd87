{% extends "pages/plain.html" %}
{% block title %}{{ "Email confirmed" if user.email_verified else "Confirm your email" }}{% endblock %}
{% block content %}
{% if user.email_verified %}
<h1>You’re all set</h1>
<p><strong>{{ user.email }}</strong> is confirmed. You can close this page.</p>
<a class="button button-primary" href="festoon://">Open Festoon</a>
{% else %}
<h1>Confirm your email</h1>
<p>Confirm that you created a Festoon account with <strong>{{ user.email }}</strong>. If that wasn’t you, close this page.</p>
<form method="post">
  <button class="button button-primary" type="submit">Yes, that was me</button>
</form>
{% endif %}
{% endblock %}
