/** The identity stand-in's pages. They interpolate only demo.json values and generated ids. */
import { readFileSync } from 'node:fs';

import { institutions, logins } from '../../seed/demo.mjs';

const STYLESHEET = readFileSync(new URL('pages.css', import.meta.url), 'utf8');

function renderPage(title, content) {
  return `<!doctype html>
    <html lang="en">
      <meta charset="utf-8">
      <meta name="viewport" content="width=device-width, initial-scale=1">
      <link rel="icon" href="data:,">
      <title>${title}</title>
      <style>${STYLESHEET}</style>
      <main>
        <p class="badge">Development identity provider</p>
        <h1>${title}</h1>
        ${content}
      </main>
    </html>`;
}

function renderLoginButton({ email, name, description }) {
  const initials = name.split(' ').map(([initial]) => initial);
  return `<button class="account" name="email" value="${email}">
      <span class="avatar" aria-hidden="true">${initials.join('')}</span>
      <span><strong>${name}</strong> <small>${email}</small> <small>${description}</small></span>
    </button>`;
}

export function renderLoginPage({ uid, institutionKey }) {
  const institutionLogins = logins.filter(({ institution }) => institution === institutionKey);
  return renderPage(
    institutions[institutionKey].name,
    `<p>Choose a test account. None has a password.</p>
    <form class="accounts" method="post">${institutionLogins.map(renderLoginButton).join('')}</form>
    <form method="post">
      <label for="email">Or use another email</label>
      <div class="field">
        <input id="email" name="email" type="email" autocapitalize="none" required>
        <button class="primary">Continue</button>
      </div>
    </form>
    <a href="/interaction/${uid}/cancel">Cancel</a>`,
  );
}

export function renderExpiredPage() {
  return renderPage('This sign-in has expired', '<p>Close this page and sign in again.</p>');
}
