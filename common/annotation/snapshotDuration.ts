/** A picture that stays this long is content. A pass through the app switcher is shorter. */
export const MIN_CONTENT_DURATION_MS = 3000;
