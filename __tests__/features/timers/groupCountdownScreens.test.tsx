import { screen } from "@testing-library/react-native";

import { startTimer } from "../../../src/features/timers/services/countdowns";
import { tabLink } from "../../../src/models/routes";
import { tea } from "../../core/ringing/scene";
import { createFamily } from "../../core/sync/scene";
import { showApp } from "../../support/screens";

/** Renders Ben's phone on `tab`, after Anna has started a 5-minute group countdown at 06:00. */
async function openWithGroupCountdown(tab) {
  const { scene, anna, ben, groupId } = await createFamily();
  await startTimer(anna.core, { ...tea, durationSec: 300 }, { groupId });
  ben.open(tabLink(tab));
  return { phone: ben, groupId, ...(await showApp(scene, ben)) };
}

test.each(["Timers", "Groups"])(
  "the %s tab counts down another member's countdown",
  async (tab) => {
    const { advance } = await openWithGroupCountdown(tab);
    await advance(60_000);
    expect(screen.getByText(/4:00/)).toBeOnTheScreen();
  },
);

test("a countdown that ends in quiet hours says that it will not ring", async () => {
  const { phone, groupId, settle } = await openWithGroupCountdown("Timers");
  await settle(() =>
    phone.core.store.save(({ quietHours }) => {
      quietHours[groupId] = { start: "22:00", end: "07:00" };
    }),
  );
  expect(screen.getByTestId("countdown-status")).toHaveTextContent(
    "Ends at 06:05 · Won't ring for you",
  );
});
