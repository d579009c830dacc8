/** Shows, beside the app, what a phone would show in another app. An empty `text` hides it. */
export function showNotice(text: string): void {
  document.getElementById('notice')?.replaceChildren(...(text ? [text] : []));
}
