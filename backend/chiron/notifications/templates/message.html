<!doctype html>
<html lang="{{ locale }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ subject }}</title>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #f5f7fa; color: #16202c; font: 16px/23px Inter, Arial, sans-serif">
    <div style="max-width: 520px; margin: auto">
      <p style="margin: 0 0 12px; color: #0064d2; font-size: 20px; font-weight: 700">Chiron</p>
      <div style="padding: 24px; border: 1px solid #e3e8ef; border-radius: 12px; background: #ffffff">
        <h1 style="margin: 0 0 16px; font-size: 20px; line-height: 26px">{{ subject }}</h1>
        <p style="margin: 0 0 12px">{{ greeting }}</p>
        <p style="margin: 0">{{ body }}</p>
        {% for item in due_items %}
        <p style="margin: 12px 0 0; padding: 12px 16px; border-radius: 12px; background: #e6f2ff">
          <strong>{{ item.title }}</strong><br />
          <span style="color: #5b6776; font-size: 14px">{{ item.course_title }} · {{ format_due_time(item.due_at) }}</span>
        </p>
        {% endfor %}
      </div>
      <p style="color: #5b6776; font-size: 14px; line-height: 20px">{{ footer }}</p>
    </div>
  </body>
</html>
