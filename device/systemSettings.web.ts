/** A page cannot open the browser's settings, so it says where they are. */
export function openSystemSettings(): void {
  // eslint-disable-next-line no-alert -- the browser's own dialog suits a note about the browser
  window.alert(
    'Open the site settings from the icon beside the address, allow this site to store data, and reload the page.',
  );
}
