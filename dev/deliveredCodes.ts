/** Stands in for the e-mail inbox: the emulator's functions return each code in their response. */
export function watchDeliveredCodes(showMessage: (message: string) => void): void {
  const originalFetch = globalThis.fetch.bind(globalThis);
  globalThis.fetch = async (input: RequestInfo | URL, options?: RequestInit) => {
    const response = await originalFetch(input, options);
    if (/\/request\w*Code$/.test(response.url) && response.ok) {
      const {result} = (await response.clone().json()) as {result: {codes: string[]}};
      showMessage(`Development code: ${result.codes.join(', ')}`);
    }
    return response;
  };
}
