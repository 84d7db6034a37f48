import { expect, type Page, test as base } from "@playwright/test";

import { servePreview } from "../../../dev/buildPreview";
import type { PhoneData } from "../../../dev/phone/hardware";
import type { Phone } from "../../../dev/phone/phone";
import { look } from "./look";

export { expect };
export type PhonePage = ReturnType<typeof asPhone>;

function asPhone(page: Page) {
  return Object.assign(page, {
    /** Runs in the page, on the simulated phone: for what a hand does to a phone rather than to the app. */
    async device<Result, Input>(
      action: (phone: Phone, input: Input) => Result,
      input?: Input,
    ): Promise<Awaited<Result>> {
      const phone = await page.evaluateHandle(() => window.simulator.phone);
      return phone.evaluate(action, input);
    },
    /** Answers the system's time or date picker: "07:00" or "2027-01-31". */
    async pick(value: string) {
      await page.getByTestId("system-picker").fill(value);
      await page.getByTestId("system-confirm").click();
      // The page is inert until the modal picker closes, so text filled in before then is lost.
      await page.getByTestId("system-picker").waitFor({ state: "detached" });
    },
    /** The volume, from 0 to 100, of each sound that the browser is really playing. */
    audible: () =>
      page
        .locator("audio")
        .evaluateAll((all) =>
          all
            .filter((audio) => !audio.paused && audio.readyState >= 2)
            .map((audio) => Math.round(audio.volume * 100)),
        ),
    look: (name: string, beforeCapture?: () => Promise<void>) =>
      look(page, name, beforeCapture),
  });
}

interface Stage {
  /** The real server is under `${url}/api`. */
  url: string;
  /** A new phone with the app just opened. */
  openPhone(data?: Partial<PhoneData>): Promise<PhonePage>;
  /** Moves the server and every phone on. Time then runs at its real pace. */
  jumpTo(instant: number | string): Promise<void>;
  jumpBy(ms: number): Promise<void>;
}

/** Each test has its own server and database. A console error or a crash report fails it. */
export const test = base.extend<{ beginning: string; stage: Stage }>({
  beginning: ["2027-01-11T06:00+01:00", { option: true }],
  async stage({ context, beginning }, provide) {
    const { url, close } = await servePreview(process.env.PREVIEW_FOLDER);
    const errors: string[] = [];
    const phones: PhonePage[] = [];
    context.on("console", (message) => {
      // react-native-progress animates an Svg, whose web build passes `collapsable` to the DOM.
      if (/non-boolean attribute.* false collapsable/s.test(message.text()))
        return;
      // The browser's own line for a refusal, which the app handles.
      if (
        message.type() === "error" &&
        !message.text().startsWith("Failed to load resource")
      )
        errors.push(message.text().slice(0, 500));
    });
    context.on("weberror", (error) => errors.push(String(error.error().stack)));
    await context.addInitScript(
      (lead) => location.host && (localStorage.timeLead ??= lead),
      Date.parse(beginning) - Date.now(),
    );

    const anyPhone = () => phones.find((phone) => !phone.isClosed());
    const jumpTo = (instant) =>
      anyPhone().evaluate(
        (to) => window.simulator.jumpTo(to),
        new Date(instant).getTime(),
      );

    await provide({
      url,
      jumpTo,
      jumpBy: async (ms) =>
        jumpTo(
          ms +
            (await anyPhone().device(
              (phone) => phone.wall() - phone.data.clockLead,
            )),
        ),
      async openPhone(data = {}) {
        const phone = asPhone(await context.newPage());
        const name = String(phones.push(phone));
        await phone.goto(
          `${url}/phone.html?${new URLSearchParams({ name, data: JSON.stringify(data) })}`,
        );
        await phone.getByTestId("tab-Alarms").waitFor({ timeout: 60_000 });
        return phone;
      },
    });

    for (const phone of phones.filter((page) => !page.isClosed())) {
      errors.push(
        ...(await phone.evaluate(
          () =>
            window.simulator?.phone.app.crashes.map(
              ({ where, error }) => `${where}: ${error}`,
            ) ?? [],
        )),
      );
    }
    const seen = [...new Set(errors)];
    await close();
    expect(seen).toEqual([]);
  },
});
