{% extends "mail/layout.html" %}
{% block heading %}{{ subject }}{% endblock %}
{% block content %}
<p style="margin:0">Hi {{ owner.first_name }}, we've cancelled this appointment. Get in touch whenever you'd like a new time.</p>
{% include "mail/booking_details.html" %}
{% endblock %}
