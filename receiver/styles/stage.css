.stage {
  position: relative;
  grid-area: stage;
  overflow: hidden;
}

.stage-cover,
.media-layer,
.media-layer > *,
.stroke-layer canvas {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

.stage-cover {
  background: var(--background);
}

.display-area {
  pointer-events: none;
}

.screen-area {
  position: fixed;
  inset: 0;
}

.stage figcaption {
  display: flex;
  align-items: center;
  justify-content: center;
  font-weight: 600;
}

.slot-status {
  position: absolute;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 0.5rem;
  font-weight: 600;
}

.slot-connecting,
.slot-paused {
  inset: 0;
  flex-direction: column;
  border: var(--hairline) solid var(--border);
  background: var(--surface);
  font-size: 1.75rem;
}

.slot-connecting svg,
.slot-paused svg {
  color: var(--textMuted);
  font-size: 4rem;
}

/* The delay keeps the label from flashing when a share stops or recovers at once. */
.slot-reconnecting {
  top: 50%;
  left: 50%;
  padding: 0.75rem 1.25rem;
  border: var(--hairline) solid;
  border-radius: 99rem;
  background: var(--warningSurface);
  color: var(--warning);
  font-size: 1.5rem;
  transform: translate(-50%, -50%);
  animation: fade-in 150ms 300ms backwards;
}

@keyframes fade-in {
  from {
    opacity: 0;
  }
}

/* --x and --y are coordinates from 0 to 1. */
.pointer,
.name-label {
  position: absolute;
  z-index: 1;
  top: calc(var(--y) * 100%);
  left: calc(var(--x) * 100%);
}

.pointer {
  width: 2.25rem;
  overflow: visible;
  fill: var(--accent);
  stroke: var(--onAccent);
  stroke-linejoin: round;
}

.pointer-pressed {
  fill: var(--text);
}

/* Below its point, and shifted in proportion to --x, so that it never leaves the surface. */
.name-label {
  top: min(var(--y) * 100% + 2.25rem, 100% - 2.25rem);
  padding: 0.25rem 0.75rem;
  border-radius: 99rem;
  background: var(--accent);
  color: var(--onAccent);
  font-size: 1.125rem;
  font-weight: 600;
  transform: translateX(calc(var(--x) * -100%));
  white-space: nowrap;
}
