.lobby {
  display: grid;
  grid-template: 1fr auto / minmax(0, 1fr) auto;
  align-items: center;
  gap: 1rem 3rem;
  max-width: 90rem;
  height: 100%;
  margin: auto;
  padding: 4rem 3rem 1.5rem;
  overflow: auto;
}

.lobby-details {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  align-items: end;
  column-gap: 2.5rem;
}

.name-field,
.lobby-instructions,
.lobby .code,
.participant-chips {
  grid-column: 1 / -1;
}

.lobby-instructions {
  margin-top: 0.5rem;
  font-size: 1.5rem;
}

/* Viewers cannot see these, so their strokes must not cover them. */
.lobby .digits output,
.lobby .qr-code canvas {
  position: relative;
  z-index: 1;
  background: var(--background);
}

.lobby .digits {
  margin-top: 2rem;
}

.lobby .digits label {
  font-size: 1.75rem;
}

.lobby .digits output {
  font-size: min(8rem, 8.25vw);
}

.lobby .password-rotation {
  flex-direction: column;
  align-items: flex-start;
  gap: 0.5rem;
  padding-bottom: 1rem;
  font-size: 1.25rem;
}

.name-field h1 {
  font-size: min(3rem, 3vw);
}

.name-field label {
  display: flex;
  align-items: center;
  gap: 1rem;
}

.name-field input {
  field-sizing: content;
  min-width: 4rem;
  min-height: var(--targetSize);
  border-radius: 0.25rem;
  letter-spacing: inherit;
  text-overflow: ellipsis;
}

.name-field input[aria-invalid='true'] {
  min-width: 20rem;
  outline: 0.15rem solid var(--danger);
}

.name-field svg {
  color: var(--textMuted);
  cursor: pointer;
  font-size: 1.75rem;
}

.name-field .field-error {
  margin-top: 0.5rem;
  font-size: 1.25rem;
}

.qr-code {
  display: grid;
  gap: 1rem;
  width: min(27rem, max(29vw, 15rem));
  font-size: 1.25rem;
  text-align: center;
}

.qr-code canvas {
  width: 100%;
  border-radius: 1rem;
}

.participant-chips,
.participant-chips ul,
.participant-chips li {
  display: flex;
  align-items: center;
  gap: 0.5rem;
  min-width: 0;
}

.participant-chips {
  gap: 1rem;
  min-height: 3rem;
  font-size: 1.25rem;
  white-space: nowrap;
}

.participant-chips li {
  max-width: 16rem;
  padding: 0.5rem 1rem;
  border: var(--hairline) solid var(--border);
  border-radius: 99rem;
  background: var(--surface);
}

@media (orientation: portrait) {
  .lobby {
    grid-template: 1fr 1fr auto / minmax(0, 1fr);
  }

  .qr-code {
    width: 27rem;
    margin: 0 auto auto;
  }

  .lobby .digits output {
    font-size: 12vw;
  }

  .name-field h1 {
    font-size: 5vw;
  }
}
