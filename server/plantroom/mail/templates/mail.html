{# Mail clients support only tables and inline styles. #}
{% set font = "font-family:-apple-system,Segoe UI,Roboto,Helvetica,Arial,sans-serif" %}
<!DOCTYPE html>
<html lang="{{ language }}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<title>{{ subject }}</title>
</head>
<body style="margin:0;padding:0;background:#f5f7f8">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="background:#f5f7f8">
<tr><td align="center" style="padding:24px 12px">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:560px;{{ font }};font-size:15px;line-height:22px;color:#17232b;word-break:break-word">
  <tr><td style="padding:24px;background:#0b5d66;border-radius:12px 12px 0 0">
    <div style="font-size:13px;color:#cfe6e8">{{ company }}</div>
    <h1 style="margin:2px 0 0;font-size:22px;line-height:28px;color:#ffffff">{{ heading }}</h1>
  </td></tr>
  <tr><td style="padding:24px;background:#ffffff;border:1px solid #e3e7ea;border-top:0;border-radius:0 0 12px 12px">
    <p style="margin:0 0 8px">{{ greeting }}</p>
    <p style="margin:0 0 20px">{{ introduction }}</p>
    {% if code %}
    <p style="margin:0 0 20px;padding:18px 8px;background:#e3f2f3;border-radius:10px;font:bold 28px/34px Menlo,Consolas,monospace;letter-spacing:3px;color:#0b5d66;text-align:center">{{ code }}</p>
    {% endif %}
    <table width="100%" cellpadding="0" cellspacing="0" style="border-bottom:1px solid #e3e7ea;font-size:15px;line-height:22px">
      {% for label, value in rows %}
      <tr>
        <th scope="row" width="32%" align="left" valign="top" style="padding:10px 12px 10px 0;border-top:1px solid #e3e7ea;font-size:13px;font-weight:normal;color:#55636d">{{ label }}</th>
        <td style="padding:10px 0;border-top:1px solid #e3e7ea">{% for line in value.splitlines() %}{{ line }}{% if not loop.last %}<br>{% endif %}{% endfor %}</td>
      </tr>
      {% endfor %}
    </table>
    <p style="margin:20px 0 0">{{ conclusion }}</p>
  </td></tr>
  <tr><td align="center" style="padding:16px 24px;font-size:12px;line-height:18px;color:#55636d">{{ footer }}</td></tr>
</table>
</td></tr>
</table>
</body>
</html>
