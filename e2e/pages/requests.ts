import type { Page } from '@playwright/test';

/** Returns a list that grows by "METHOD /path" for each call to `api`, with `:id` for a UUID. */
export function recordApiRequests(page: Page) {
  const requests: string[] = [];
  page.on('request', request => {
    const path = /\/europe-west1\/api(\/[^?]*)/.exec(request.url())?.[1];
    if (path) requests.push(`${request.method()} ${path.replace(/[\da-f-]{36}/g, ':id')}`);
  });
  return requests;
}

export function excludeSessionRequests(requests: string[]) {
  return requests.filter(request => !/ \/(me|session)/.test(request));
}

/** The server processes the next matching request, and the connection drops before its response. */
export function dropNextResponse(page: Page, url: RegExp) {
  return page.route(
    url,
    async route => {
      await route.fetch();
      await route.abort('connectionreset');
    },
    { times: 1 },
  );
}

/** Holds matching requests until the returned function is called. */
export async function holdRequests(page: Page, url: RegExp) {
  let releaseRequests = () => {};
  const release = new Promise<void>(resolve => (releaseRequests = resolve));
  await page.route(url, route => release.then(() => route.continue()));
  return releaseRequests;
}
