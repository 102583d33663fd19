import { readFile } from "node:fs/promises";
import type { Locator, Page } from "@playwright/test";

/** Presses `button` and returns the file that the browser downloads. */
export async function captureDownload(button: Locator) {
  const [download] = await Promise.all([button.page().waitForEvent("download"), button.click()]);
  return { name: download.suggestedFilename(), text: await readFile(await download.path(), "utf8") };
}

/** Presses `button` and opens, as a new page, the document for which the app opens the print dialog. */
export async function capturePrintedPage(button: Locator): Promise<Page> {
  const page = button.page();
  await page.evaluate(() => {
    window.printedMarkup = null;
    // Load events do not bubble, and a capturing listener runs before the app's own.
    document.addEventListener(
      "load",
      ({ target }) => {
        if (target instanceof HTMLIFrameElement)
          target.contentWindow.print = () => (window.printedMarkup = target.srcdoc);
      },
      { capture: true },
    );
  });
  await button.click();
  const markup = await page.waitForFunction(() => window.printedMarkup);
  const printedPage = await page.context().newPage();
  await printedPage.setContent(await markup.jsonValue());
  return printedPage;
}
