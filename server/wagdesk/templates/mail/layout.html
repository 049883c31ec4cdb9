<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ subject }}</title>
  </head>
  <body style="margin:0;padding:24px 12px;background:#F5F7FC;color:#1A1D2E;font:16px/24px 'Noto Sans',Helvetica,Arial,sans-serif">
    <table role="presentation" align="center" cellpadding="0" cellspacing="0" style="width:100%;max-width:520px;background:#FFFFFF;border:1px solid #E3E7F0;border-radius:22px">
      <tr>
        <td style="padding:20px 28px;background:#FFF8DE;border-radius:22px 22px 0 0;font-size:17px;font-weight:700">{{ location.name }}</td>
      </tr>
      <tr>
        <td style="padding:28px">
          <h1 style="margin:0 0 12px;font-size:26px;line-height:34px">{% block heading %}{% endblock %}</h1>
          {% block content %}{% endblock %}
          {% if include_qr_code %}
          <div style="margin-top:24px;padding:20px;background:#EEF3FF;border-radius:18px;text-align:center">
            <div style="font-weight:700">Your pass</div>
            <img src="cid:qr-code" width="200" height="200" alt="The QR code of your pass" style="margin:12px 0;border-radius:14px">
            <div style="color:#5C6275;font-size:14px;line-height:20px">Show it to the kiosk's camera and skip the typing.</div>
          </div>
          {% endif %}
        </td>
      </tr>
    </table>
  </body>
</html>
