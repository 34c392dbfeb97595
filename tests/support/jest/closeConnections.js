// The Auth emulator closes an idle connection after 5 seconds. A worker that was busy meanwhile
// would reuse that connection, and its request would fail.
const fetchWithKeepAlive = fetch;
global.fetch = (resource, options) => {
  const headers = new Headers(options?.headers);
  headers.set('connection', 'close');
  return fetchWithKeepAlive(resource, { ...options, headers });
};
