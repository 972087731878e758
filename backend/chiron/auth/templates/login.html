<!doctype html>
<html lang="{{ locale }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="referrer" content="no-referrer" />
    <link rel="icon" href="data:," />
    <title>{{ heading }} · Chiron</title>
    <style>
      {% for weight in (400, 700) %}
      @font-face {
        font-family: Inter;
        font-weight: {{ weight }};
        font-display: swap;
        src: url('fonts/inter-{{ weight }}.woff');
      }
      {% endfor %}
      :root {
        --primary: #0064d2;
        --tint: #e6f2ff;
        --background: #f5f7fa;
        --surface: #ffffff;
        --text: #16202c;
        --muted: #5b6776;
        --border: #e3e8ef;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --primary: #6cb2ff;
          --tint: #14304f;
          --background: #0f141a;
          --surface: #1a212b;
          --text: #e9eef4;
          --muted: #9aa7b6;
          --border: #2a3441;
        }
      }
      body { margin: 0; background: var(--background); color: var(--text); font: 1rem/1.45 Inter, system-ui, sans-serif; }
      main { max-width: 26rem; margin: auto; padding: 14vh 1rem 2rem; text-align: center; }
      h1 { margin: 1.25rem 0 0.5rem; font-size: 1.5rem; line-height: 1.25; }
      p { margin: 0 0 1.5rem; color: var(--muted); }
      svg { flex: none; fill: none; stroke-linecap: round; stroke-linejoin: round; }
      nav { overflow: hidden; border-radius: 12px; background: var(--surface); box-shadow: 0 1px 3px #0000001a; }
      a { display: flex; align-items: center; gap: 12px; padding: 14px 16px; color: inherit; font-weight: 700; text-align: start; text-decoration: none; }
      a + a { border-top: 1px solid var(--border); }
      a:active, a:focus-visible { background: var(--tint); outline-offset: -2px; }
      a span { flex: 1; overflow-wrap: anywhere; }
      .logo { border-radius: 20px; background: #0064d2; stroke: #ffffff; box-shadow: 0 8px 24px #0064d24d; }
      .tile { padding: 9px; border-radius: 10px; background: var(--tint); stroke: var(--primary); }
      .chevron { stroke: var(--muted); }
    </style>
  </head>
  <body>
    <main>
      <svg class="logo" width="80" height="80" viewBox="0 0 96 96" stroke-width="4" role="img" aria-label="Chiron">
        <path d="M25 55h7l7-27 9 42 7-24 4 9h6" />
        <circle cx="67" cy="55" r="3.5" fill="#ffffff" />
      </svg>
      <h1>{{ heading }}</h1>
      <p>{{ description }}</p>
      {% if institutions %}
      <nav>
        {% for institution in institutions %}
        <a href="?{{ request.url.include_query_params(institution_id=institution.id).query }}">
          <svg class="tile" width="22" height="22" viewBox="0 0 24 24" stroke-width="1.6" aria-hidden="true">
            <path d="M22 16V9L12 4 2 9l10 5 10-5M6 11v6l6 3 6-3v-6" />
          </svg>
          <span>{{ institution.name }}</span>
          <svg class="chevron" width="18" height="18" viewBox="0 0 24 24" stroke-width="2" aria-hidden="true">
            <path d="m9 5 7 7-7 7" />
          </svg>
        </a>
        {% endfor %}
      </nav>
      {% endif %}
    </main>
  </body>
</html>
