import type { BrowserContext } from "@playwright/test";

/**
 * A closed page never ends its WebChannel session. The emulator keeps that session's listeners, and stalls for every
 * client when 10,000 messages have queued for it. Returns a function that sends the SDK's own terminate request.
 */
export function trackFirestoreChannels(context: BrowserContext) {
  const terminateUrls = new Set<string>();
  context.on("request", (request) => {
    const { origin, pathname, searchParams } = new URL(request.url());
    if (pathname.endsWith("/channel") && searchParams.has("SID"))
      terminateUrls.add(`${origin}${pathname}?VER=8&SID=${searchParams.get("SID")}&TYPE=terminate`);
  });
  return () => Promise.all([...terminateUrls].map((url) => fetch(url)));
}
