/** Shows, beside the app, what a phone would show in another app. An empty `text` hides it. */
export function showNotice(text: string): void {
  document.getElementById('notice')?.replaceChildren(...(text ? [text] : []));
}

/** Stands in for the e-mail inbox: the emulator's functions return each code in their response. */
export function showDeliveredCodes(): void {
  const originalFetch = window.fetch.bind(window);
  window.fetch = async (input: RequestInfo | URL, options?: RequestInit) => {
    const response = await originalFetch(input, options);
    if (/\/request\w*Code$/.test(response.url) && response.ok) {
      const {result} = (await response.clone().json()) as {result: {codes: string[]}};
      showNotice(`Development code: ${result.codes.join(', ')}`);
    }
    return response;
  };
}
