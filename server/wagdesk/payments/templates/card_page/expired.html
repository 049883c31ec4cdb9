{% extends "card_page/layout.html" %}
{% block content %}
<div class="state" role="alert">
  <svg class="warning" viewBox="0 0 24 24" aria-hidden="true"><circle cx="12" cy="12" r="9"/><path d="M12 7v5l3 2"/></svg>
  <h1>This page has expired</h1>
  <p>Go back and choose New card to try again.</p>
</div>
{% endblock %}
