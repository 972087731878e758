:root {
  --primary: #0064d2;
  --tint: #e6f2ff;
  --text: #16202c;
  --muted: #5b6776;
  --border: #d5dde7;
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  color: var(--text);
  font-family: Inter;
  text-rendering: geometricPrecision;
}
svg {
  display: block;
}
