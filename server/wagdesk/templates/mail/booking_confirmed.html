{% extends "mail/layout.html" %}
{% block heading %}{{ appointment.pet.name }} is booked!{% endblock %}
{% block content %}
<p style="margin:0">Hi {{ owner.first_name }}, we look forward to seeing {{ appointment.pet.name }}.</p>
{% include "mail/booking_details.html" %}
{% endblock %}
