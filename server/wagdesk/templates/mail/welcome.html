{% extends "mail/layout.html" %}
{% block heading %}Welcome, {{ owner.first_name }}!{% endblock %}
{% block content %}
<p style="margin:0">You're registered with {{ location.name }}. Next time, your phone number is all you need to check in.</p>
{% endblock %}
