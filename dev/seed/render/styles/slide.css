main {
  display: grid;
  grid-template: auto minmax(0, 1fr) auto auto / minmax(0, 1fr);
  width: 400px;
  height: 300px;
  padding: 12px 16px 7px;
  background: white;
}
h1 {
  font-size: 20px;
  line-height: 26px;
  letter-spacing: -0.2px;
  white-space: nowrap;
}
svg {
  width: 100%;
  height: 100%;
}
ul {
  display: flex;
  gap: 6px;
  padding: 0;
  list-style: none;
}
li {
  flex: 1 1 auto;
  min-width: 0;
  padding: 5px 8px;
  border-radius: 8px;
  background: var(--tint);
  font-size: 11.5px;
  line-height: 15px;
  text-align: center;
  white-space: nowrap;
}
li b {
  display: block;
  color: var(--primary);
  font-size: 14px;
  line-height: 18px;
}
footer {
  display: flex;
  justify-content: space-between;
  margin-top: 6px;
  color: var(--muted);
  font-size: 8px;
}
