:root {
  color-scheme: light dark;
  --accent: light-dark(#00796b, #5cd3c3);
  --accent-tint: light-dark(#e0f2f1, #10342f);
  --background: light-dark(#f5f7fa, #0f141a);
  --surface: light-dark(#ffffff, #1a212b);
  --text: light-dark(#16202c, #e9eef4);
  --muted: light-dark(#5b6776, #9aa7b6);
  --border: light-dark(#e3e8ef, #2a3441);
}
body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    16px/1.4 system-ui,
    sans-serif;
}
main {
  display: grid;
  gap: 16px;
  max-width: 400px;
  margin: auto;
  padding: 24px 16px;
}
h1 {
  margin: 0;
  font-size: 24px;
  line-height: 1.2;
}
p {
  margin: 0;
  color: var(--muted);
}
button,
input {
  box-sizing: border-box;
  min-height: 48px;
  border: 0;
  color: inherit;
  font: inherit;
}
button {
  cursor: pointer;
}
small {
  display: block;
  color: var(--muted);
  font-size: 13px;
}
label {
  font-size: 14px;
  font-weight: 600;
}
input {
  width: 100%;
  padding: 0 12px;
  border: 1px solid var(--muted);
  border-radius: 12px;
  background: var(--surface);
}
a {
  padding: 12px;
  color: var(--accent);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}
.badge {
  justify-self: start;
  padding: 4px 12px;
  border-radius: 20px;
  background: var(--accent-tint);
  color: var(--accent);
  font-size: 13px;
  font-weight: 600;
}
.accounts {
  display: grid;
  gap: 1px;
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--border);
}
.account {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 10px 16px;
  background: var(--surface);
  outline-offset: -2px;
  text-align: start;
}
.account:hover,
.account:active {
  background: var(--accent-tint);
}
.avatar {
  flex: 0 0 44px;
  border-radius: 50%;
  background: var(--accent-tint);
  color: var(--accent);
  font-weight: 600;
  line-height: 44px;
  text-align: center;
}
.field {
  display: flex;
  gap: 8px;
  margin-top: 8px;
}
.primary {
  padding: 0 16px;
  border-radius: 12px;
  background: var(--accent);
  color: var(--surface);
  font-weight: 600;
}
