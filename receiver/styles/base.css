@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 800;
  font-display: swap;
  src: url('@expo-google-fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf');
}

/* The color variables come from common/theme/palettes.ts, through renderPage. */
:root {
  --targetSize: max(44px, 2.75rem);
  --hairline: max(1px, 0.05rem);
}

* {
  box-sizing: border-box;
}

body,
h1,
h2,
h3,
p,
ul,
figure {
  margin: 0;
  padding: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font-family: Inter, sans-serif;
  line-height: 1.4;
}

h1,
h2 {
  font-weight: 800;
  letter-spacing: -0.02em;
  line-height: 1.2;
}

strong {
  font-weight: 600;
}

ul {
  list-style: none;
}

svg {
  flex: none;
}

:focus-visible {
  outline: 0.15rem solid var(--accent);
  outline-offset: 0.15rem;
}

.muted {
  color: var(--textMuted);
}

.truncated {
  min-width: 0;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 0.75rem;
}

.card {
  display: flex;
  flex-direction: column;
  gap: 0.5rem;
  padding: 0.75rem 1rem;
  border: var(--hairline) solid var(--border);
  border-radius: 1rem;
  background: var(--surface);
}

.tone-accent {
  background: var(--accentSurface);
  color: var(--accent);
}

.tone-warning {
  background: var(--warningSurface);
  color: var(--warning);
}

.tone-danger {
  background: var(--dangerSurface);
  color: var(--danger);
}

.labelled-value {
  display: grid;
  font-weight: 600;
  overflow-wrap: anywhere;
}

.labelled-value label {
  color: var(--textMuted);
}

.digits {
  white-space: nowrap;
}

.digits output {
  font-variant-numeric: tabular-nums;
  font-weight: 800;
  letter-spacing: -0.02em;
  line-height: 1.1;
}

.password output {
  color: var(--accent);
}

.message-page {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 1.25rem;
  max-width: 36rem;
  min-height: 100dvh;
  margin: auto;
  padding: 1.5rem;
  text-align: center;
  text-wrap: balance;
}

.message-page img {
  width: 4rem;
}
