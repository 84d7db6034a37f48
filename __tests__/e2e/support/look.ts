import { expect, type Page, test } from "@playwright/test";
import axe from "axe-core";

const sizes = [
  { name: "320", width: 320, height: 640, text: 1 },
  { name: "320-large-text", width: 320, height: 640, text: 2 },
  { name: "tablet", width: 800, height: 1100, text: 1 },
  { name: "412", width: 412, height: 860, text: 1 },
];

const painted = (page: Page) =>
  page.evaluate(() =>
    document.fonts.ready.then(
      () =>
        new Promise((done) =>
          requestAnimationFrame(() => setTimeout(done, 260)),
        ),
    ),
  );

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

/** Holds what is on screen to the accessibility rules in both themes, or captures it as dist/screenshots/<size>/<name>-<theme>.png. */
export async function look(page: Page, name: string) {
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    if (test.info().project.name === "checks") {
      await painted(page);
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
      await painted(page);
      await page.screenshot({
        path: `dist/screenshots/${size}/${name}-${colorScheme}.png`,
      });
    }
  }
  expect.soft(await smallControls(page), name).toEqual([]);
}
