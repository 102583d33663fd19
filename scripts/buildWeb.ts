import { generateSW } from "workbox-build";
import { OPTIMIZED_EXPO_ENV } from "./expoEnvironment";
import { exportRelease } from "./exportRelease";

exportRelease(["--platform", "web", "--output-dir", "dist"], OPTIMIZED_EXPO_ENV);

// The service worker holds the whole app, so that it opens with no network. A new version waits until every tab of
// the old one has closed, because an open tab still needs its own chunks.
void generateSW({
  globDirectory: "dist",
  globPatterns: ["**/*.{html,js,css,png,ico,webmanifest}"],
  swDest: "dist/service-worker.js",
  navigateFallback: "/index.html",
  maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
  inlineWorkboxRuntime: true,
  clientsClaim: true,
  sourcemap: false,
}).then(({ count }) => console.log(`The service worker caches ${count} files.`));
