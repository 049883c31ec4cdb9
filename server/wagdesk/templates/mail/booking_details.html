<div style="margin-top:16px;padding:16px 20px;border:1px solid #E3E7F0;border-radius:18px">
  {% set day, time = start.split(" at ") %}
  <div style="font-size:17px;font-weight:700">{{ day }} <span style="white-space:nowrap">at {{ time }}</span></div>
  <div style="color:#5C6275">
    {{ appointment.service.name }}{% for add_on in appointment.add_ons %} + {{ add_on.name }}{% endfor %}
    {% if appointment.staff %}with {{ appointment.staff.name }}{% endif %}
  </div>
</div>
