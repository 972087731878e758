const OFFLINE_COOKIE = 'isOffline';

/** Runs in the page. A cookie holds the state, because a page can read it before any script. */
function overrideOnlineStatus(cookieName) {
  Object.defineProperty(navigator, 'onLine', {
    get: () => !document.cookie.includes(`${cookieName}=true`),
  });
}

/**
 * Returns controls that cut the app off from `apiUrl`. Unlike `context.setOffline`, they leave the
 * bundle loadable, as it is on a phone, so that `page.reload()` is a cold start offline.
 */
export async function createNetworkControls(context, { apiUrl, previewUrl }) {
  const sockets = [];
  let isOffline = false;

  await context.addInitScript(overrideOnlineStatus, OFFLINE_COOKIE);
  await context.routeWebSocket(`${apiUrl.replace('http', 'ws')}/ws`, (socket) => {
    if (isOffline) socket.close();
    else sockets.push(socket, socket.connectToServer());
  });

  async function announceStatus() {
    await context.addCookies([{ name: OFFLINE_COOKIE, value: String(isOffline), url: previewUrl }]);
    const eventType = isOffline ? 'offline' : 'online';
    for (const page of context.pages().filter((page) => page.url().startsWith(previewUrl))) {
      await page.waitForFunction((isOnline) => navigator.onLine === isOnline, !isOffline);
      await page.evaluate((type) => window.dispatchEvent(new Event(type)), eventType);
    }
  }

  return {
    async goOffline() {
      isOffline = true;
      await context.route(`${apiUrl}/**`, (route) => route.abort('internetdisconnected'));
      await Promise.all(sockets.splice(0).map((socket) => socket.close()));
      await announceStatus();
    },
    async goOnline() {
      isOffline = false;
      await context.unroute(`${apiUrl}/**`);
      await announceStatus();
    },
  };
}
