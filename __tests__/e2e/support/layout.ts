import type { Locator } from "@playwright/test";

import { expect, type PhonePage } from "./stage";

/** Sets a 320 dp viewport and 200% text. */
export async function setSmallestLayout(phone: PhonePage) {
  await phone.setViewportSize({ width: 320, height: 640 });
  await phone.evaluate(() => window.simulator.setTextScale(2));
}

/** Asserts that `locator` can be scrolled fully into view and that none of its text is truncated. */
export async function expectFullyVisible(locator: Locator) {
  await locator.evaluate((element) =>
    element.scrollIntoView({ block: "center" }),
  );
  await expect(locator).toBeInViewport({ ratio: 0.99 });
  const truncatedTexts = await locator.evaluate((element) =>
    [element, ...element.querySelectorAll("div")]
      .filter(({ scrollWidth, clientWidth }) => scrollWidth > clientWidth)
      .map(({ textContent }) => textContent),
  );
  expect(truncatedTexts).toEqual([]);
}

/** Parses the text of `locator`, such as "4:05" or "1:04:05.67", as seconds. */
export async function readSeconds(locator: Locator) {
  const text = await locator.textContent();
  return text.split(":").reduce((total, part) => total * 60 + Number(part), 0);
}
