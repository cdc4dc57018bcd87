{# Mail clients drop style sheets, web fonts and SVG, so this is tables and inline styles. #}
{% macro button(url, label) %}
<table role="presentation" cellpadding="0" cellspacing="0" width="100%" style="margin:24px 0">
  <tr>
    <td align="center" bgcolor="#FF875C" style="border-radius:28px;background-image:linear-gradient(120deg,#FFB23E,#FF5C7A)">
      <a href="{{ url }}" style="display:block;padding:16px 24px;color:#121110;font-weight:700;text-decoration:none">{{ label }}</a>
    </td>
  </tr>
</table>
{% endmacro %}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <title>{{ subject }}</title>
  </head>
  <body style="margin:0;background:#121110">
    <table role="presentation" cellpadding="0" cellspacing="0" width="100%" bgcolor="#121110">
      <tr>
        <td align="center" style="padding:32px 20px">
          <table role="presentation" cellpadding="0" cellspacing="0" width="100%" style="max-width:460px;table-layout:fixed;color:#F7F1E8;font:16px/24px 'DM Sans',-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;overflow-wrap:break-word">
            <tr>
              <td align="center" style="padding-bottom:24px">
                <div aria-hidden="true" style="font-size:22px;letter-spacing:4px"><span style="color:#FFB23E">&#9679;</span><span style="color:#FF875C;vertical-align:-4px">&#9679;</span><span style="color:#FF5C7A">&#9679;</span></div>
                <div style="font-size:24px;line-height:30px;font-weight:800;letter-spacing:-0.4px">Festoon</div>
              </td>
            </tr>
            <tr>
              <td bgcolor="#1B1918" style="padding:32px 24px;border:1px solid #322E2B;border-radius:20px">
                <h1 dir="auto" style="margin:0 0 12px;font-size:24px;line-height:30px;letter-spacing:-0.4px">{% block heading %}{% endblock %}</h1>
                {% block content %}{% endblock %}
              </td>
            </tr>
            <tr>
              <td align="center" style="padding:24px 12px 0;color:#ABA198;font-size:13px;line-height:20px">
                {% block footer %}{% endblock %}
                <br /><a href="{{ privacy_url }}" style="color:#ABA198">Privacy</a>
              </td>
            </tr>
          </table>
        </td>
      </tr>
    </table>
  </body>
</html>
