.preview {
  --surface: light-dark(#ffffff, #1f261c);
  --border: light-dark(#d3dacb, #36402f);
  --secondary-text: light-dark(#56614f, #a5b09c);
  color-scheme: light dark;
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 32px;
  background: light-dark(#e4e8de, #0a0d09);
  color: light-dark(#1c2418, #edf2e8);
  font:
    13px/1.4 system-ui,
    sans-serif;
}

.preview iframe,
.preview aside {
  height: min(844px, 100vh - 32px);
}

.preview iframe {
  width: 390px;
  border: 0;
  border-radius: 20px;
  box-shadow:
    0 0 0 1px var(--border),
    0 12px 40px #0002;
}

.preview aside {
  display: flex;
  flex-direction: column;
  gap: 10px;
  width: 340px;
  overflow-y: auto;
}

.preview :is(h1, h2, p, ul) {
  margin: 0;
  padding: 0;
}

.preview h1 {
  font-size: 18px;
}

.preview h2 {
  font-size: 13px;
}

.preview p {
  color: var(--secondary-text);
}

.preview section {
  display: grid;
  gap: 6px;
  padding: 12px 14px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
}

.preview :is(label, li, .buttons) {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 6px;
}

.preview li {
  padding: 6px 0;
  border-top: 1px solid var(--border);
}

.preview :is(select, button) {
  height: 28px;
  padding: 0 8px;
  border: 1px solid var(--border);
  border-radius: 7px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}

.preview select {
  width: 140px;
}

.preview .buttons {
  flex-wrap: wrap;
}

.preview .buttons button {
  flex: auto;
}

.preview button:enabled {
  background: light-dark(#e9f3dc, #2c3d1e);
  cursor: pointer;
}

.preview button:disabled {
  opacity: 0.5;
}

@media (width < 820px) {
  .preview iframe {
    width: 100%;
    height: 100%;
    border-radius: 0;
  }

  .preview aside {
    display: none;
  }
}
