.manage-panel {
  display: flex;
  flex-direction: column;
  width: min(max(30rem, 420px), 100%);
  border-left: var(--hairline) solid var(--border);
  background: var(--background);
  font-size: max(1rem, 15px);
  pointer-events: auto;
}

.manage-panel header {
  padding: 1rem 1.5rem;
  border-bottom: var(--hairline) solid var(--border);
}

.manage-content {
  padding: 0 1.5rem 1.5rem;
  overflow-y: auto;
}

.manage-content h3 {
  margin: 1.25rem 0 0.5rem;
  color: var(--textMuted);
  font-size: inherit;
  font-weight: 600;
}

.card-list > li {
  margin-top: 0.5rem;
}

.person-name {
  margin-right: auto;
  font-size: 1.125em;
  font-weight: 600;
}

.badge {
  flex: none;
  padding: 0.25rem 0.75rem;
  border-radius: 99rem;
  font-size: 0.875em;
  font-weight: 600;
}
