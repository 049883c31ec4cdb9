{% extends "mail/layout.html" %}
{% block heading %}{{ pet.name }} is ready!{% endblock %}
{% block content %}
<p style="margin:0">Hi {{ owner.first_name }}, {{ pet.name }} is ready to go home.{% if closing_time %} We're open until {{ closing_time }} today.{% endif %} When you get here, tap <strong>Check out</strong> at the kiosk.</p>
{% endblock %}
