<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Card details</title>
    <style>
      * { box-sizing: border-box; }
      body { margin: 0; background: #FFFFFF; color: #1A1D2E; font: 16px/24px "Noto Sans", system-ui, sans-serif; }
      main { padding: 20px; }
      .state { padding: 32px 0; text-align: center; }
      .state svg { width: 88px; height: 88px; padding: 22px; border-radius: 50%; fill: none; stroke: currentColor; stroke-width: 2.2; stroke-linecap: round; stroke-linejoin: round; }
      .state h1 { margin: 16px 0 4px; font-size: 20px; line-height: 28px; }
      .state p { margin: 0; color: #5C6275; }
      .success { background: #E1F4EA; color: #1B7049; }
      .warning { background: #FFF2C6; color: #854F0B; }
      {% block style %}{% endblock %}
    </style>
  </head>
  <body>
    <main>{% block content %}{% endblock %}</main>
  </body>
</html>
