{% extends "mail/layout.html" %}
{% block heading %}Your new pass, {{ owner.first_name }}{% endblock %}
{% block content %}
<p style="margin:0">Here is your new pass for {{ location.name }}. Your previous pass no longer works.</p>
{% endblock %}
