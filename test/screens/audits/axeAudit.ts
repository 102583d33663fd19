import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";

const WCAG_21_AA_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa"];
const EMPTY_SCRIPT = ";";

/** Returns one line for each element that violates a WCAG 2.1 A or AA rule. */
export async function listAxeViolations(page: Page): Promise<string[]> {
  // By default every analysis evaluates the whole of axe-core again, which takes longer than its rules do.
  const isInjected = await page.evaluate(() => "axe" in window);
  const { violations } = await new AxeBuilder({ page, axeSource: isInjected ? EMPTY_SCRIPT : undefined })
    .options({ resultTypes: ["violations"] })
    .withTags(WCAG_21_AA_TAGS)
    // The app has no cross-origin frames, so axe needs no second page to merge their results.
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
  );
}
