// A worker's test files share fetch's connection pool. Loading or rendering the app can block the event loop past a
// server's keep-alive timeout, and fetch would then send its next request on a socket that the server has closed.
const realFetch = global.fetch;

global.fetch = (url, options) => {
  const headers = new Headers(options?.headers);
  headers.set('Connection', 'close');
  return realFetch(url, {...options, headers});
};
