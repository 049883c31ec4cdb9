{% extends "card_page/layout.html" %}
{% block content %}
<div class="state" role="status">
  <svg class="success" viewBox="0 0 24 24" aria-hidden="true"><path d="M4.5 12.5l5 5 10-11"/></svg>
  <h1>Card received</h1>
  <p>{{ card.brand }} •••• {{ card.last_four }}</p>
</div>
{% endblock %}
