button,
input {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

button {
  cursor: pointer;
  touch-action: manipulation;
  user-select: none;
}

.button:active,
.switch:active,
.segments input:active + span {
  opacity: 0.7;
}

button:disabled,
.segments input:disabled + span {
  cursor: default;
  opacity: 0.4;
}

.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 0.5rem;
  min-width: var(--targetSize);
  min-height: var(--targetSize);
  padding: 0 1.25rem;
  border: var(--hairline) solid var(--controlBorder);
  border-radius: 99rem;
  color: var(--text);
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
}

.button:hover {
  border-color: currentColor;
}

.button[aria-label] {
  padding: 0;
}

.button svg {
  font-size: 1.35em;
}

.button-primary {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--onAccent);
}

.button-danger {
  color: var(--danger);
}

.switch {
  display: flex;
  flex-grow: 1;
  align-items: center;
  justify-content: space-between;
  min-height: var(--targetSize);
  border-radius: 0.75rem;
}

.switch-track {
  width: 3.25rem;
  padding: 0.25rem;
  border-radius: 99rem;
  background: var(--controlBorder);
}

.switch-track::after {
  content: '';
  display: block;
  width: 1.5rem;
  height: 1.5rem;
  border-radius: 50%;
  background: var(--text);
  transition: transform 120ms;
}

.switch[aria-checked='true'] .switch-track {
  background: var(--accent);
}

.switch[aria-checked='true'] .switch-track::after {
  background: var(--onAccent);
  transform: translateX(1.25rem);
}

.segments {
  display: flex;
  border: var(--hairline) solid var(--controlBorder);
  border-radius: 99rem;
}

.segments label {
  position: relative;
}

.segments input {
  position: absolute;
  z-index: 1;
  width: 100%;
  height: 100%;
  margin: 0;
  cursor: pointer;
  opacity: 0;
}

.segments span {
  display: grid;
  place-items: center;
  min-width: var(--targetSize);
  min-height: var(--targetSize);
  padding: 0 1rem;
  border-radius: 99rem;
  font-weight: 600;
}

.segments input:checked + span {
  background: var(--accent);
  color: var(--onAccent);
}

.segments input:focus-visible + span {
  outline: 0.15rem solid var(--text);
}

.field-error {
  color: var(--danger);
}

dialog {
  max-width: 32rem;
  padding: 2rem;
  border: var(--hairline) solid var(--border);
  border-radius: 1rem;
  background: var(--surface);
  color: inherit;
  overflow-wrap: anywhere;
}

dialog[open] {
  display: grid;
  gap: 1rem;
}

dialog::backdrop {
  background: var(--backdrop);
}

dialog form {
  display: flex;
  justify-content: flex-end;
  gap: 0.75rem;
  margin-top: 0.5rem;
}
