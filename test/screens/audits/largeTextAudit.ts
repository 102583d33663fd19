import type { Page } from "@playwright/test";
import { waitForNextPaint } from "../tour";

/** Avatars and tab labels cap their scaling on a phone, which the DOM does not record. */
const CAPPED_TEXT_SELECTOR = "[role=tab] *, [aria-hidden=true]:not(:has(svg)) > *";

/** Doubles text and nothing else, as a phone's text size setting does. Returns the added style element. */
function doubleTextSize(cappedTextSelector: string) {
  const style = document.createElement("style");
  style.textContent = [...document.styleSheets]
    .flatMap((styleSheet) => [...styleSheet.cssRules])
    .filter((rule) => rule instanceof CSSStyleRule)
    .flatMap((rule) =>
      ["font-size", "line-height"]
        .map((property) => [property, rule.style.getPropertyValue(property)])
        .filter(([, value]) => value.endsWith("px"))
        .map(
          ([property, value]) =>
            `${rule.selectorText}:not(${cappedTextSelector}) { ${property}: calc(${value} * 2) }`,
        ),
    )
    .join("\n");
  return document.head.appendChild(style);
}

/** Lists text that extends past a container. Scrolling and a deliberate ellipsis are not overflow. */
function findOverflowingText(): string[] {
  const TOLERANCE_PX = 2;

  function isOverflowing(element: Element): boolean {
    const box = element.getBoundingClientRect();
    for (let child = element; getComputedStyle(child).position !== "absolute"; child = child.parentElement) {
      const container = child.parentElement;
      if (container === document.body || getComputedStyle(child).position === "fixed") return false;
      const { overflowX, overflowY } = getComputedStyle(container);
      if (overflowX === "auto") return false;
      const bounds = container.getBoundingClientRect();
      if (Math.max(bounds.left - box.left, box.right - bounds.right) > TOLERANCE_PX) return true;
      if (overflowY === "auto") return false;
      if (Math.max(bounds.top - box.top, box.bottom - bounds.bottom) > TOLERANCE_PX) return true;
    }
    return false;
  }

  function isSquashed(element: Element): boolean {
    const { overflow, lineHeight } = getComputedStyle(element);
    return overflow === "visible" && element.scrollHeight - element.clientHeight > parseFloat(lineHeight) / 2;
  }

  // React Native for Web gives every root text element a `dir` attribute.
  return [...document.querySelectorAll<HTMLElement>("[dir=auto]:not(input, textarea)")]
    .filter((element) => element.checkVisibility() && !element.closest("[aria-hidden=true]"))
    .filter((element) => isOverflowing(element) || isSquashed(element))
    .map((element) => element.innerText);
}

/** Returns the text that does not fit its container at 200 % text size, and restores the normal size. */
export async function listOverflowAtDoubleTextSize(page: Page): Promise<string[]> {
  const style = await page.evaluateHandle(doubleTextSize, CAPPED_TEXT_SELECTOR);
  await waitForNextPaint(page);
  const overflowingText = await page.evaluate(findOverflowingText);
  await style.evaluate((element) => element.remove());
  await waitForNextPaint(page);
  return overflowingText;
}
