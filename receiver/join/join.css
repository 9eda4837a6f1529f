.join-link {
  width: 100%;
  min-height: 3.25rem;
}

.join-details {
  gap: 1rem;
  width: 100%;
}

.join-details .digits output {
  font-size: 2rem;
}
