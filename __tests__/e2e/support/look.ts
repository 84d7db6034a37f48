import { expect, type Locator, type Page, test } from "@playwright/test";
import axe from "axe-core";

const sizes = [
  { name: "320", width: 320, height: 640, text: 1 },
  { name: "320-large-text", width: 320, height: 640, text: 2 },
  { name: "tablet", width: 800, height: 1100, text: 1 },
  { name: "412", width: 412, height: 860, text: 1 },
];

/** Waits until no element has been added for 260 ms. A virtualized list mounts its rows in batches after a resize. */
const waitForStableLayout = (page: Page) =>
  page.evaluate(async () => {
    await document.fonts.ready;
    const getElements = () => [...document.querySelectorAll("div")];
    let previousElements = new Set();
    const isNewElement = (element) => !previousElements.has(element);
    while (getElements().some(isNewElement)) {
      previousElements = new Set(getElements());
      await new Promise((resolve) =>
        requestAnimationFrame(() => setTimeout(resolve, 260)),
      );
    }
  });

/** Scrolls `list` from its start to its end. After a resize, a virtualized list's cached row offsets are stale and it can render blank. */
export async function remeasureList(list: Locator) {
  await list.evaluate((element) => {
    element.style.overflowAnchor = "none";
    element.scrollTop = 0;
  });
  let hasScrolled = true;
  while (hasScrolled) {
    await waitForStableLayout(list.page());
    hasScrolled = await list.evaluate((element) => {
      const previousScrollTop = element.scrollTop;
      element.scrollTop += 3 * element.clientHeight;
      return element.scrollTop > previousScrollTop;
    });
  }
}

async function seriousViolations(page: Page) {
  if (!(await page.evaluate(() => "axe" in window)))
    await page.evaluate(axe.source);
  // A colour transition that is still running after a theme change would fail the contrast rule.
  await page.evaluate(() => {
    for (const animation of document.getAnimations())
      if (animation instanceof CSSTransition) animation.finish();
  });
  const { violations } = await page.evaluate(() =>
    window.axe.run({ resultTypes: ["violations"] }),
  );
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, failureSummary }) =>
          `${id}: ${html.slice(0, 300)} ${failureSummary}`,
      ),
    );
}

/** Controls under 48 dp. */
const smallControls = (page: Page) =>
  page
    .locator("#screen")
    .locator(
      "[role=button], [role=switch], [role=radio], [role=checkbox], [role=tab], [role=link], [role=slider]",
    )
    .evaluateAll((controls) =>
      controls
        .filter(
          (control) =>
            !control.closest("[aria-hidden=true]") &&
            control.offsetWidth > 0 &&
            Math.min(control.offsetWidth, control.offsetHeight) < 48,
        )
        .map(
          (control) =>
            `${control.ariaLabel ?? control.textContent}: ${control.offsetWidth} by ${control.offsetHeight}`,
        ),
    );

/**
 * Runs axe on `page` in both themes, or captures it as dist/screenshots/<size>/<name>-<theme>.png.
 * `beforeCapture` runs after each resize.
 */
export async function look(
  page: Page,
  name: string,
  beforeCapture?: () => Promise<void>,
) {
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    if (test.info().project.name === "checks") {
      await waitForStableLayout(page);
      expect
        .soft(await seriousViolations(page), `${name}, ${colorScheme}`)
        .toEqual([]);
      continue;
    }
    await page.mouse.move(0, 0);
    for (const { name: size, text, ...viewport } of sizes) {
      await page.setViewportSize(viewport);
      await page.evaluate(
        (scale) => window.simulator.setTextScale(scale),
        text,
      );
      await beforeCapture?.();
      await waitForStableLayout(page);
      await page.screenshot({
        path: `dist/screenshots/${size}/${name}-${colorScheme}.png`,
      });
    }
  }
  expect.soft(await smallControls(page), name).toEqual([]);
}
