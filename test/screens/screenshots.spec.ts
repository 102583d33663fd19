import { PHONE, TABLET, test } from "../browser/fixtures";
import { TOURS } from "./catalogue";
import { runInEachTheme, waitForStableScreen } from "./tour";

const OUTPUT_DIRECTORY = "screenshots";

/** A tour runs in the last viewport of its form factor. The other one is a resize of the same page. */
const VIEWPORTS_BY_FORM_FACTOR = {
  phone: [{ width: 360, height: 640 }, PHONE],
  tablet: [TABLET, { width: TABLET.height, height: TABLET.width }],
};

for (const [formFactor, viewports] of Object.entries(VIEWPORTS_BY_FORM_FACTOR)) {
  for (const [tourName, runTour] of Object.entries(TOURS)) {
    test(`captures the ${tourName} tour on a ${formFactor}`, async ({ openDevice }) => {
      const device = await openDevice({ viewport: viewports.at(-1) });
      const { page } = device;

      async function captureScreen(screenName: string) {
        for (const viewport of viewports) {
          await page.setViewportSize(viewport);
          await waitForStableScreen(page);
          await runInEachTheme(page, (theme) =>
            page.screenshot({
              path: `${OUTPUT_DIRECTORY}/${viewport.width}x${viewport.height}-${theme}/${tourName}-${screenName}.png`,
            }),
          );
        }
      }

      await runTour({ device, isTablet: formFactor === "tablet", inspectScreen: captureScreen });
    });
  }
}
