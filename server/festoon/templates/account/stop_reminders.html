{% extends "pages/plain.html" %}
{% block title %}{{ "Reminders stopped" if is_stopped else "Stop reminders" }}{% endblock %}
{% block content %}
{% if is_stopped %}
<h1>Reminders stopped</h1>
<p>Festoon won’t email you reminders again. Your invitations still work, and you can reply whenever you like.</p>
{% else %}
<h1>Stop reminder emails?</h1>
<p>Festoon will stop emailing this address about events you haven’t answered. Hosts can still write to you themselves.</p>
<form method="post">
  <button class="button button-primary" type="submit">Stop reminders</button>
</form>
{% endif %}
{% endblock %}
