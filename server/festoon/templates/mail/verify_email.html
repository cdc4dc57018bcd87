{% extends "mail/layout.html" %}
{% block heading %}Welcome to Festoon{% endblock %}
{% block content %}
<p style="margin:0">Confirm that this address is yours, so your account and invitations stay yours too.</p>
{{ button(url, "Confirm my email") }}
<p style="margin:0;color:#ABA198;font-size:14px">No rush. You can make and send invitations in the meantime.</p>
{% endblock %}
{% block footer %}Didn’t create a Festoon account? Please ignore this email.{% endblock %}
