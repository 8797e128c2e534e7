{# Mail clients drop stylesheets, SVG and most layout rules, hence the tables and inline styles. #}
<!doctype html>
<html lang="{{ locale }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light">
    <title>{{ mail_messages.subject }}</title>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #f8f9fc">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0"
      style="max-width: 480px; color: #1a2151; font: 16px/23px 'Bricolage Grotesque', -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif">
      <tr>
        <td style="padding: 16px 20px; border-radius: 20px 20px 0 0; background: #0d112b">
          <img src="{{ public_origin }}/static/icon.png" alt="" width="48" height="48" style="vertical-align: middle">
          <span style="color: #ffffff; font-size: 24px; font-weight: 800; vertical-align: middle">Cumulo</span>
        </td>
      </tr>
      <tr>
        <td style="padding: 32px 24px; border: 1px solid #e1e4ee; border-top: 0; border-radius: 0 0 20px 20px; background: #ffffff">
          <h1 style="margin: 0 0 12px; font-size: 28px; font-weight: 800; line-height: 32px">{{ mail_messages.heading }}</h1>
          {% if link_url %}
          <p style="margin: 0 0 16px">{{ mail_messages.link_intro }}</p>
          <a href="{{ link_url }}"
            style="display: block; margin: 0 0 24px; padding: 16px; border-radius: 16px; background: #b2ea47; color: #0d112b; font-size: 17px; font-weight: 700; text-align: center; text-decoration: none">{{ mail_messages.link_label }}</a>
          {% endif %}
          <p style="margin: 0 0 12px">{{ mail_messages.code_intro }}</p>
          <p style="margin: 0 0 24px; padding: 16px; border-radius: 16px; background: #eef0f7; font-size: 32px; font-weight: 800; letter-spacing: 8px; line-height: 36px; text-align: center">{{ code }}</p>
          <p style="margin: 0; color: #5a6184; font-size: 14px; line-height: 19px">{{ messages.mail.expiry }} {{ messages.mail.unrequested }}</p>
        </td>
      </tr>
      <tr>
        <td style="padding: 16px; color: #5a6184; font-size: 12px; line-height: 16px; text-align: center">{{ messages.footer.disclaimer }}</td>
      </tr>
    </table>
  </body>
</html>
