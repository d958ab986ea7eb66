import type { Phone } from '../support/Phone';

/** Holds the requests that match `url`, and returns the function that releases them. */
export async function holdRequests(phone: Phone, url: string | RegExp) {
  let releaseRequests = () => {};
  const released = new Promise<void>(resolve => {
    releaseRequests = resolve;
  });
  await phone.page.route(url, async route => {
    await released;
    await route.continue();
  });
  return releaseRequests;
}

/** Fails the requests that match `url` as a network error, and returns the function that stops it. */
export async function abortRequests(phone: Phone, url: string | RegExp) {
  await phone.page.route(url, route => route.abort());
  return () => phone.page.unroute(url);
}

/** Restarts the app with the API unreachable, and returns the function that reconnects it. */
export async function restartOffline(phone: Phone) {
  const reconnect = await abortRequests(phone, '**/v1/**');
  await phone.restart();
  return reconnect;
}

/** The next request matching `urlPattern` reaches the server, but its response is lost. */
export function dropNextResponse(phone: Phone, urlPattern: string) {
  return phone.page.route(
    urlPattern,
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
}
