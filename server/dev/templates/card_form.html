{% extends "card_page/layout.html" %}

{% macro render_field(name, label, placeholder, max_length) %}
<div class="field">
  <label for="{{ name }}">{{ label }}</label>
  <input id="{{ name }}" name="{{ name }}" value="{{ form.get(name, '') }}" placeholder="{{ placeholder }}"
         maxlength="{{ max_length }}" inputmode="numeric" autocomplete="off" autocorrect="off" spellcheck="false"
         {% if name in errors %}aria-invalid="true" aria-describedby="{{ name }}_error"{% endif %}
         {% if name == errors | first %}autofocus{% endif %}>
  {% if name in errors %}<p class="error" id="{{ name }}_error" role="alert">{{ errors[name] }}</p>{% endif %}
</div>
{% endmacro %}

{% block style %}
form { display: grid; grid-template-columns: 1fr 1fr; gap: 16px 12px; }
.field:first-child, button, .note { grid-column: 1 / -1; }
label { display: block; margin-bottom: 6px; font-size: 14px; font-weight: 700; line-height: 20px; }
input { width: 100%; min-height: 56px; padding: 0 16px; border: 1px solid #8A91A8; border-radius: 14px; background: #FFFFFF; color: inherit; font: inherit; font-size: 17px; }
input::placeholder { color: #5C6275; }
input:focus { outline: 2px solid #4560D6; outline-offset: -2px; }
input[aria-invalid] { border-color: #B23A3A; outline-color: #B23A3A; }
.error { margin: 6px 0 0; color: #B23A3A; font-size: 14px; line-height: 20px; }
button { min-height: 56px; margin-top: 4px; border: 0; border-radius: 18px; background: #4560D6; color: #FFFFFF; font: inherit; font-size: 17px; font-weight: 700; }
button:active { opacity: 0.8; }
.note { margin: 0; padding: 12px 16px; border-radius: 14px; background: #EEF3FF; color: #5C6275; font-size: 14px; line-height: 20px; }
.note span { white-space: nowrap; }
{% endblock %}

{% block content %}
<form method="post" autocomplete="off" novalidate>
  {{ render_field("card_number", "Card number", "", 23) }}
  {{ render_field("expiry", "Expiry", "MM / YY", 9) }}
  {{ render_field("cvc", "Security code", "CVC", 4) }}
  <button type="submit">Use this card</button>
  <p class="note">Test mode: no money moves. <span>4000 0000 0000 0002</span> is declined and any other number is approved.</p>
</form>
<script>
  const keepDigits = (text) => text.replace(/\D/g, "");
  const padMonth = (text) => text.replace(/^([2-9]|1\/)/, "0$1");
  const formatters = {
    card_number: (text) => keepDigits(text).replace(/(\d{4})(?=\d)/g, "$1 "),
    expiry: (text) => keepDigits(padMonth(text)).replace(/^(\d{2})(?=\d)/, "$1 / "),
    cvc: keepDigits,
  };

  document.forms[0].addEventListener("input", ({ target: input }) => {
    input.removeAttribute("aria-invalid");
    document.getElementById(`${input.name}_error`)?.remove();
    // Setting the value moves the caret to the end, so an edit in the middle is left as typed.
    if (input.selectionStart === input.value.length) {
      input.value = formatters[input.name](input.value);
    }
  });
</script>
{% endblock %}
