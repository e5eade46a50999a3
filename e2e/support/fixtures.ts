import { test as baseTest, expect } from '@playwright/test';

const LOCAL_HOSTNAME = 'localhost';

function isExternalUrl(url: URL): boolean {
  return url.protocol !== 'blob:' && url.protocol !== 'data:' && url.hostname !== LOCAL_HOSTNAME;
}

/** Fails a test on any request that leaves localhost, and on any uncaught error. */
export const test = baseTest.extend({
  page: async ({ page, context }, runTest) => {
    const externalUrls: string[] = [];
    const uncaughtErrors: string[] = [];
    await context.route(isExternalUrl, (route) => {
      externalUrls.push(route.request().url());
      return route.abort();
    });
    // No socket is connected, so Metro's Fast Refresh cannot reload the page during a test.
    await context.routeWebSocket(/.*/, (socket) => {
      if (isExternalUrl(new URL(socket.url()))) externalUrls.push(socket.url());
    });
    page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));

    await runTest(page);

    expect(externalUrls, 'requests that left localhost').toEqual([]);
    expect(uncaughtErrors, 'uncaught errors').toEqual([]);
  },
});

export { expect };
