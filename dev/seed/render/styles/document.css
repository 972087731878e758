@page {
  size: 560px 792px;
  margin: 0;
}
/* Ligatures and contextual alternates would put non-standard characters in the text layer. */
body {
  font-variant-ligatures: none;
}
section {
  display: flex;
  flex-direction: column;
  width: 560px;
  height: 792px;
  padding: 26px 38px 22px;
  break-inside: avoid;
}
header,
footer {
  display: flex;
  justify-content: space-between;
  color: var(--muted);
  font-size: 10.5px;
}
header {
  padding-bottom: 7px;
  border-bottom: 1px solid var(--border);
}
article {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 9px;
  min-height: 0;
  margin: 16px 0 12px;
  font: 14.5px/21.5px 'Noto Serif';
}
hgroup {
  margin-bottom: 4px;
  padding: 14px 20px;
  border-radius: 10px;
  background: var(--primary);
  color: white;
  font: 13px/20px Inter;
}
h1 {
  font: 700 29px/38px Inter;
}
.quantity {
  white-space: nowrap;
}
h2 {
  color: var(--primary);
  font: 700 22px/28px Inter;
}
ol,
ul {
  padding-left: 22px;
}
li + li {
  margin-top: 3px;
}
li::marker {
  color: var(--primary);
  font: 700 13px Inter;
}
/* A figure takes the height that the text leaves, so its page is always full. */
p:has(img) {
  display: flex;
  flex: 1 0 180px;
  flex-direction: column;
  min-height: 0;
}
img {
  flex: 1 1 0;
  min-height: 0;
  object-fit: contain;
}
small {
  margin-bottom: 4px;
  color: var(--muted);
  font: 11.5px/16px Inter;
  text-align: center;
}
blockquote {
  padding: 9px 13px;
  border-radius: 8px;
  background: #e0f2f1;
  color: #00564c;
  font: 13.5px/19px Inter;
}
table {
  flex-grow: 1;
  margin-top: 4px;
  border-collapse: collapse;
  font: 13.5px/18px Inter;
}
th,
td {
  padding: 4px 10px;
  border-bottom: 1px solid var(--border);
  text-align: left;
}
th {
  height: 30px;
  background: var(--tint);
  color: var(--primary);
}
td:first-child {
  font-weight: 600;
}
