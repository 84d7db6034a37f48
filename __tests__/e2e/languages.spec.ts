import { openAlarm } from "./support/alarms";
import {
  addMember,
  buildAlarm,
  callAsPhone,
  seedGroup,
  setDisplayName,
} from "./support/groupFixtures";
import { goBack, openGroup } from "./support/groups";
import { expectRinging } from "./support/ringing";
import { expect, test } from "./support/stage";

const languages = [
  { locale: "de-DE", expectedTitle: "Wecker" },
  { locale: "ja-JP", expectedTitle: "アラーム" },
];

for (const { locale, expectedTitle } of languages) {
  test(`the main screens open in ${locale}`, async ({ stage }) => {
    const phone = await stage.openPhone({ locale });
    const captureScreen = (name: string) => phone.look(`${locale}-${name}`);
    await setDisplayName(phone, "Mia");
    const group = await seedGroup(phone, "Team");
    await addMember(stage, group, "Noah", "Asia/Tokyo");
    await callAsPhone(
      phone,
      "putAlarm",
      buildAlarm(group, { label: "", responseMode: "together" }),
    );
    await expect(phone.getByTestId("screen-title")).toHaveText(expectedTitle);
    await captureScreen("alarms");

    await openAlarm(phone);
    await captureScreen("alarm-edit");
    await goBack(phone, "alarm-edit");

    await phone.getByTestId("open-settings").click();
    await captureScreen("settings");
    await phone.getByTestId("back").click();

    await phone.getByTestId("tab-Timers").click();
    await captureScreen("timers");
    await phone.getByTestId("quick-300").click();
    await phone.getByTestId("countdown-pause").click();
    await captureScreen("timers-paused");

    await phone.getByTestId("tab-Stopwatch").click();
    await phone.getByTestId("stopwatch-start").click();
    for (let lapIndex = 0; lapIndex < 3; lapIndex++)
      await phone.getByTestId("stopwatch-lap").click();
    await phone.getByTestId("stopwatch-stop").click();
    await captureScreen("stopwatch");

    await openGroup(phone, "Team");
    await captureScreen("group-detail");

    await stage.jumpTo("2027-01-11T07:00+01:00");
    await expectRinging(phone, expectedTitle);
    await captureScreen("ringing");
  });
}
