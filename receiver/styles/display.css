/* Every size is in rem, so the page looks the same at 1080p and at 4K. */
:root {
  font-size: max(13px, min(1.25vw, 1.85vh));
}

@media (orientation: portrait) {
  :root {
    font-size: max(13px, 1.4vw);
  }
}

/* The bar's height is constant, so strokes stay in position when a share starts or ends. */
.display-page {
  position: fixed;
  inset: 0;
  display: grid;
  grid-template: 'stage' minmax(0, 1fr) 'bar' 4.5rem / minmax(0, 1fr);
}

.bar {
  display: flex;
  grid-area: bar;
  align-items: center;
  gap: 0.75rem;
  padding: 0 1.5rem;
  overflow: auto hidden;
  border-top: var(--hairline) solid var(--border);
}

.brand,
.bar-details {
  display: flex;
  flex: 1;
  align-items: center;
}

.brand {
  gap: 0.75rem;
}

.brand img {
  width: 2rem;
}

.brand strong {
  margin-right: 0.75rem;
  font-size: 1.25rem;
}

.bar-details {
  gap: 2rem;
}

.bar-details h1 {
  flex: 1;
  width: 0;
  font-size: 1.5rem;
}

.bar-details label {
  font-size: 0.875rem;
  line-height: 1.2;
}

.bar-details output {
  font-size: 2.25rem;
}

.password-rotation {
  display: flex;
  align-items: center;
  gap: 1rem;
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

/* Wide enough for "10:00", so that the digits beside it do not shift. */
.password-rotation [role='timer'] {
  min-width: 8.5em;
}

.overlays {
  z-index: 1;
  display: flex;
  grid-area: stage;
  pointer-events: none;
}

.notices {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-content: flex-start;
  justify-content: flex-end;
  gap: 0.5rem;
  min-width: 0;
  padding: 0.75rem;
}

.notice {
  display: flex;
  align-items: center;
  padding: 0.25rem;
  border: var(--hairline) solid;
  border-radius: 2.5rem;
  font-weight: 600;
  pointer-events: auto;
}

.notice p {
  padding: 0.5rem 1rem;
  font-size: 1.25rem;
  overflow-wrap: anywhere;
}

.registration-form,
.registration-form label {
  display: grid;
  gap: 0.75rem;
  width: 100%;
  text-align: start;
}

.registration-form input {
  min-height: var(--targetSize);
  padding: 0 1rem;
  border: var(--hairline) solid var(--controlBorder);
  border-radius: 0.75rem;
  background: var(--surface);
}
