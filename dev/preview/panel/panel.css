:root {
  --accent: light-dark(#0b5fdb, #5aa5ff);
  --border: light-dark(#d9dee4, #2c3239);
  --muted: light-dark(#55616e, #9ba7b4);

  color-scheme: light dark;
  background: light-dark(#f4f6f8, #14171b);
  font:
    14px/1.4 system-ui,
    sans-serif;
}

body {
  margin: 0;
}

#preview {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  min-height: 100vh;
  padding: 0 16px;
}

iframe {
  width: 390px;
  min-width: 0;
  height: min(844px, 100vh - 52px);
  border: 10px solid #23272d;
  border-radius: 36px;

  &.landscape {
    width: 844px;
    height: 390px;
  }
}

aside {
  display: grid;
  flex: none;
  gap: 14px;
  width: 300px;
  padding: 16px 0;
}

h1 {
  margin: 0;
  font-size: 18px;
}

fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;

  p {
    width: 100%;
    margin: 0;
  }
}

legend {
  margin-bottom: 4px;
  padding: 0;
  color: var(--muted);
  font-size: 12px;
}

button,
input[type='text'],
::file-selector-button {
  flex: auto;
  padding: 6px 8px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: Canvas;
  font: inherit;
}

button:enabled {
  cursor: pointer;
}

button[aria-pressed='true'] {
  border-color: var(--accent);
  background: var(--accent);
  color: Canvas;
}
