{% extends "mail/layout.html" %}
{% block heading %}We've refunded {{ format_amount(refund.amount) }}{% endblock %}
{% block content %}
<p style="margin:0">
  This is for your payment of {{ format_amount(payment.amount) }} on {{ payment_date }} (receipt {{ payment.receipt_number }}).
  {% if payment.method != "cash" %}It can take a few days to show on your statement.{% endif %}
</p>
<p style="margin:20px 0 0;padding:12px 16px;background:#EEF3FF;border-radius:14px">Refunded by: {{ payment.method_label }}</p>
{% endblock %}
