{% extends "mail/layout.html" %}
{% macro render_total(label, amount, style="color:#5C6275") %}
<tr style="{{ style }}">
  <td style="padding-top:8px">{{ label }}</td>
  <td align="right" style="padding-top:8px;white-space:nowrap">{{ format_amount(amount) }}</td>
</tr>
{% endmacro %}
{% block heading %}Thank you, {{ owner.first_name }}!{% endblock %}
{% block content %}
<p style="margin:0 0 12px;color:#5C6275">Receipt {{ payment.receipt_number }} for {{ owner.full_name }}<br>{{ payment_date }} at {{ payment_time }}</p>
<table cellpadding="0" cellspacing="0" style="width:100%">
  {% for line_item in payment.line_items %}
  <tr>
    <td style="padding:10px 12px 10px 0;border-bottom:1px solid #E3E7F0">
      {{ line_item.description }}
      <div style="color:#5C6275;font-size:14px;line-height:20px">{{ line_item.pet_name }}</div>
    </td>
    <td align="right" valign="top" style="padding:10px 0;border-bottom:1px solid #E3E7F0;white-space:nowrap">{{ format_amount(line_item.amount) }}</td>
  </tr>
  {% endfor %}
  {{ render_total("Subtotal", payment.subtotal) }}
  {% if payment.tax %}{{ render_total("Tax", payment.tax) }}{% endif %}
  {% if payment.tip %}{{ render_total("Tip", payment.tip) }}{% endif %}
  {{ render_total("Total paid", payment.amount, "font-size:20px;font-weight:700") }}
  {% if payment.refunded_amount %}{{ render_total("Refunded", payment.refunded_amount) }}{% endif %}
</table>
<p style="margin:20px 0 0;padding:12px 16px;background:#EEF3FF;border-radius:14px">Paid by: {{ payment.method_label }}</p>
{% endblock %}
