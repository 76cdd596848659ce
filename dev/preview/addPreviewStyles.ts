const PREVIEW_CSS = `
  /* A text field draws its own focus border. */
  input { outline: none; }
  /* Yoga has no automatic minimum width, so a phone breaks a word that is too long for its row. */
  div[dir] { min-width: 0; }`;

/** Overrides browser defaults that a phone does not have. */
export function addPreviewStyles(): void {
  const style = document.createElement('style');
  style.textContent = PREVIEW_CSS;
  document.head.append(style);
}
