<!doctype html>
<html lang="en"{% block html_attributes %}{% endblock %}>
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{% block title %}Festoon{% endblock %}</title>
{% block head %}
<meta name="theme-color" content="#121110">
{% endblock %}
<link rel="stylesheet" href="{{ assets.stylesheet_url }}">
{% for url in assets.font_urls %}
<link rel="preload" href="{{ url }}" as="font" type="font/woff2" crossorigin>
{% endfor %}
<link rel="icon" href="{{ assets.favicon_url }}" type="image/svg+xml">
</head>
<body{% block body_attributes %}{% endblock %}>
{% block body %}{% endblock %}
<footer class="footer">
  <img src="{{ assets.favicon_url }}" width="22" height="22" alt="" loading="lazy">
  <span>Made with Festoon</span>
  <span aria-hidden="true">·</span>
  <a href="/privacy">Privacy</a>
</footer>
</body>
</html>
