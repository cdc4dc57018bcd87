{% extends "mail/layout.html" %}
{% block heading %}Sign in to Festoon{% endblock %}
{% block content %}
<p style="margin:0">Tap the button on the phone or tablet where you use Festoon.</p>
{{ button(url, "Sign in") }}
<p style="margin:0 0 12px;color:#ABA198">Or type this code in the app:</p>
<p style="margin:0 0 12px;padding:16px 0 16px 8px;border-radius:12px;background:#252220;font-size:32px;line-height:38px;font-weight:700;letter-spacing:8px;text-align:center">{{ code }}</p>
<p style="margin:0;color:#ABA198;font-size:14px">It works once, for the next {{ lifetime_minutes }} minutes.</p>
{% endblock %}
{% block footer %}Didn’t ask for this? You can ignore it. Nobody can sign in without the code.{% endblock %}
