{% extends "pages/plain.html" %}
{% block title %}Back in a moment{% endblock %}
{% block content %}
<h1>We’ll be back in a moment</h1>
<p>Festoon is having trouble loading your invitation. There’s nothing wrong with your link.</p>
<a class="button button-primary" href="">Try again</a>
{% endblock %}
