/** The page may hold an element with this id to show while the script loads. */
export function hideSplash(): void {
  document.getElementById('splash')?.remove();
}
