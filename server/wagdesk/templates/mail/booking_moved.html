{% extends "mail/layout.html" %}
{% block heading %}A new time for {{ appointment.pet.name }}{% endblock %}
{% block content %}
<p style="margin:0">Hi {{ owner.first_name }}, {{ appointment.pet.name }}'s appointment on {{ previous_start }} has moved to:</p>
{% include "mail/booking_details.html" %}
{% endblock %}
