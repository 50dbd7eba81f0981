// Firebase keeps the fetch function that it finds when it loads, so the spies
// replace `network.fetch` behind one permanent global.
const originalFetch = fetch;
const network = { fetch: originalFetch };
globalThis.fetch = (...args) => network.fetch(...args);

const spyOnFetch = () => jest.spyOn(network, 'fetch');

/**
 * Holds the next fetch until `release` is called. `started` resolves when that
 * fetch is called.
 */
export function deferNextFetch() {
  let release;
  const released = new Promise(resolve => {
    release = resolve;
  });
  const started = new Promise(resolve => {
    spyOnFetch().mockImplementationOnce(async (...args) => {
      resolve();
      await released;
      return originalFetch(...args);
    });
  });
  return { started, release };
}

export const disconnectNetwork = () =>
  spyOnFetch().mockRejectedValue(new TypeError('Network request failed'));

export const mockNextResponse = (status, body) =>
  spyOnFetch().mockResolvedValueOnce(new Response(body, { status }));
