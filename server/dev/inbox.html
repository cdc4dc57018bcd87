<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Festoon dev inbox</title>
    <style>
      body { max-width: 720px; margin: 0 auto; padding: 20px; background: #121110; color: #f7f1e8; font: 16px/1.5 system-ui, sans-serif; }
      details { margin: 12px 0; border: 1px solid #322e2b; border-radius: 12px; background: #1b1918; overflow: hidden; }
      summary { padding: 12px 16px; cursor: pointer; }
      small, p { color: #aba198; }
      iframe { display: block; width: 100%; height: 620px; border: 0; }
    </style>
  </head>
  <body>
    <h1>Dev inbox</h1>
    <p>Mail that this server sent since it started, newest first. Reload to see new mail.</p>
    {% for mail in mails %}
    <details {{ "open" if loop.first }}>
      <summary><b>{{ mail.subject }}</b> <small>to {{ mail.to }}</small></summary>
      <iframe
        title="{{ mail.subject }}"
        sandbox="allow-popups allow-popups-to-escape-sandbox"
        srcdoc="&lt;base target=_blank&gt;{{ mail.html }}"
      ></iframe>
    </details>
    {% else %}
    <p>No mail yet.</p>
    {% endfor %}
  </body>
</html>
