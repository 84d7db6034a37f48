import { screen } from "@testing-library/react-native";

import { saveAlarm } from "../../../src/features/alarms/services/alarms";
import { createDraft } from "../../../src/features/alarms/services/draft";
import {
  dismissEverything,
  nextOn,
  rang,
  until,
} from "../../core/ringing/scene";
import {
  addAlarm,
  alarmOn,
  createScene,
  deleteAlarm,
  editAlarm,
  setOffline,
} from "../../core/sync/scene";
import {
  everyDay,
  getRowNames,
  renderPhone,
  renderSharedAlarm,
} from "./support";

const getNextRings = ({ anna, ben, alarmId }) => ({
  anna: nextOn(anna, alarmId),
  ben: nextOn(ben, alarmId),
});

test("the list's switch turns a shared alarm off only for the user", async () => {
  const app = await renderSharedAlarm();

  await app.pressControls("alarm-switch");

  expect(getRowNames()).toEqual([
    "07:00, School, Every day, Family, Off for you",
  ]);
  expect(getNextRings(app)).toEqual({ anna: "07:00", ben: null });
});

test("an alarm for chosen members rings only for them", async () => {
  const app = await renderSharedAlarm();
  await app.pressControls("alarm-open", "alarm-more", "alarm-members");

  await app.pressElement(screen.getByRole("checkbox", { name: "Ben" }));
  await app.pressControls("alarm-members-done", "alarm-save");

  expect(getRowNames()).toEqual([
    "07:00, School, Every day, Family, For other members only",
  ]);
  expect(getNextRings(app)).toEqual({ anna: "07:00", ben: null });
});

test("the member dialog requires at least one member", async () => {
  const app = await renderSharedAlarm();

  await app.pressControls(
    "alarm-open",
    "alarm-more",
    "alarm-members",
    "alarm-members-all",
  );

  expect(screen.getByTestId("alarm-members-done")).toBeDisabled();
});

test.each([
  ["me", { anna: "07:00", ben: "Tue 07:00" }],
  ["everyone", { anna: "Tue 07:00", ben: "Tue 07:00" }],
])(
  "a skip for %s applies until it is undone in the list",
  async (scope, expectedRings) => {
    const app = await renderSharedAlarm();

    await app.pressControls("alarm-open", `skip-${scope}`, "back");
    expect(getNextRings(app)).toEqual(expectedRings);

    await app.pressControls("undo-skip");
    expect(getNextRings(app)).toEqual({ anna: "07:00", ben: "07:00" });
  },
);

test("a pause for everyone does not conflict with the form in which it was made", async () => {
  const app = await renderSharedAlarm();
  await app.pressControls("alarm-open", "alarm-edit-time");
  await app.pickTime(8, 0);

  await app.pressControls("pause-everyone");
  await app.pickDate("2027-01-14");
  await app.pressControls("alarm-save");

  expect(getNextRings(app)).toEqual({ anna: "Thu 08:00", ben: "Thu 08:00" });
});

test("a pause's end date is read in the device's zone", async () => {
  const app = await renderSharedAlarm(
    { hour: 5, zoneMode: "group", groupZone: "Europe/Berlin" },
    { zone: "America/New_York" },
  );
  await app.pressControls("alarm-open", "pause-me");

  await app.pickDate("2027-01-14");

  // Friday 05:00 in Berlin is Thursday 14 January, 23:00, in New York.
  expect(getNextRings(app).ben).toBe("Fri 05:00");
  expect(screen.getByText("Paused for you until Thu, Jan 14")).toBeVisible();
});

test("a read-only member can skip and pause only for themselves", async () => {
  const { anna, groupId, settle, pressControls } = await renderSharedAlarm();
  await settle(() =>
    anna.core.sync.call("updateGroup", { groupId, editPolicy: "admins" }),
  );

  await pressControls("alarm-open");

  expect(screen.getByTestId("skip-me")).toBeEnabled();
  expect(screen.getByTestId("pause-me")).toBeEnabled();
  expect(screen.queryAllByTestId(/-everyone$/)).toEqual([]);
});

test("saving a shared one-off that has rung schedules it again", async () => {
  const app = await renderSharedAlarm({ repeatDays: [] });
  [app.anna, app.ben].forEach(dismissEverything);
  await app.settle(() => until(app.ben, "07:30"));

  await app.pressControls("alarm-open", "alarm-save");

  expect(getNextRings(app)).toEqual({ anna: "Tue 07:00", ben: "Tue 07:00" });
});

test("saving over another member's edit fails until their version is loaded", async () => {
  const { anna, alarmId, settle, pressControls, enterLabel } =
    await renderSharedAlarm();
  await pressControls("alarm-open");
  await enterLabel("Bus");
  await settle(() => editAlarm(anna, alarmId, { hour: 8 }));

  await pressControls("alarm-save");
  expect(screen.getByTestId("failure")).toHaveTextContent(
    /^Your change could not be saved/,
  );

  await pressControls("alarm-reload");
  await enterLabel("Bus");
  await pressControls("alarm-save");
  expect(alarmOn(anna, alarmId)).toMatchObject({ hour: 8, label: "Bus" });
});

test("the editor closes without a confirmation after another member deletes the alarm", async () => {
  const { anna, alarmId, settle, pressControls } = await renderSharedAlarm();
  await pressControls("alarm-open", "weekday-3");

  await settle(() => deleteAlarm(anna, alarmId));
  await pressControls("alarm-gone-close");

  expect(screen.getByText("School at 07:00 no longer rings")).toBeVisible();
});

test("an alarm that another member deleted can be kept as a personal alarm", async () => {
  const { anna, ben, alarmId, settle, pressElement } =
    await renderSharedAlarm();
  await settle(() => deleteAlarm(anna, alarmId));

  await pressElement(
    screen.getByRole("button", { name: "Keep as a personal alarm" }),
  );

  expect(screen.queryByTestId("notice-alarmLost")).toBeNull();
  expect(getRowNames()).toEqual(["07:00, School, Every day"]);
  await settle(() => until(ben, "07:01"));
  expect(rang(ben)).toEqual(["07:00"]);
});

describe("the notices of a deleted group with five alarms", () => {
  async function renderDeletedGroup() {
    const { anna, groupId, settle, pressControls } = await renderSharedAlarm();
    for (const hour of [8, 9, 10, 11])
      await settle(() => addAlarm(anna, groupId, { hour }));
    await settle(() => anna.core.sync.call("deleteGroup", { groupId }));
    return { pressControls };
  }

  it("are limited to three at first", async () => {
    await renderDeletedGroup();

    expect(screen.getAllByTestId("notice-alarmLost")).toHaveLength(3);
    expect(screen.getByText("Show more (2)")).toBeVisible();
  });

  it("are all closed only after confirmation", async () => {
    const { pressControls } = await renderDeletedGroup();

    await pressControls("notices-close", "question-close");
    expect(screen.getByText("Show more (2)")).toBeVisible();

    await pressControls("notices-close", "question-confirm");
    expect(screen.queryAllByTestId("notice-alarmLost")).toHaveLength(0);
  });
});

test("taking an alarm out of its group removes it for the others only after confirmation", async () => {
  const { anna, alarmId, pressControls } = await renderSharedAlarm();

  await pressControls(
    "alarm-open",
    "group-row",
    "group-row-null",
    "alarm-save",
  );
  expect(alarmOn(anna, alarmId)).toBeDefined();

  await pressControls("question-confirm");
  expect(alarmOn(anna, alarmId)).toBeUndefined();
  expect(getRowNames()).toEqual(["07:00, School, Every day"]);
});

test.each([
  ["held-yes", "Tue 05:00"],
  ["held-no", null],
])(
  "an alarm moved into quiet hours keeps its old time until %s is pressed",
  async (testId, expectedRing) => {
    const { anna, ben, alarmId, groupId, settle, pressControls } =
      await renderSharedAlarm();
    await settle(() =>
      ben.core.store.save(({ quietHours }) => {
        quietHours[groupId] = { start: "22:00", end: "06:00" };
      }),
    );
    await settle(() => editAlarm(anna, alarmId, { hour: 5 }));
    expect(screen.getByTestId("held-alarm")).toHaveTextContent(
      /Tomorrow 05:00.*the old time stands: Today 07:00/,
    );

    await pressControls(testId);

    expect(screen.queryByTestId("held-alarm")).toBeNull();
    expect(nextOn(ben, alarmId)).toBe(expectedRing);
  },
);

describe("an alarm created offline before registration, and moved to a group", () => {
  async function prepareMove() {
    const scene = createScene();
    const anna = await scene.openPhone();
    const ben = await scene.openPhone({ airplane: true });
    await saveAlarm(ben.core, {
      ...createDraft(ben.core.store.get()),
      repeatDays: everyDay,
    });
    await setOffline(ben, false);
    const group = await anna.core.sync.call("createGroup", {
      id: anna.core.newId(),
      name: "Family",
    });
    await ben.core.sync.call("joinGroup", { code: group.inviteCode });
    [anna, ben].forEach(dismissEverything);
    const app = await renderPhone(ben);
    await app.pressControls("alarm-open", "group-row", `group-row-${group.id}`);
    return { ...app, anna, ben, backend: scene.backend };
  }

  test("rings once on each phone until it is switched off for everyone", async () => {
    const { anna, ben, settle, pressControls } = await prepareMove();

    await pressControls("alarm-save");
    expect(getRowNames()).toEqual(["07:00, Every day, Family"]);
    await settle(() => until(ben, "08:00"));
    await pressControls(
      "alarm-open",
      "alarm-more",
      "alarm-enabled",
      "alarm-save",
    );
    await settle(() => until(ben, "Tue 08:00"));

    expect([rang(anna), rang(ben)]).toEqual([["07:00"], ["07:00"]]);
  });

  test("stays armed as a personal alarm if the server refuses the move", async () => {
    const { anna, ben, backend, settle, pressControls } = await prepareMove();
    backend.switches.refusing = true;

    await pressControls("alarm-save");

    expect(screen.getByTestId("notice-refused")).toHaveTextContent(
      /Your change could not be saved.*Alarm stays at 07:00/,
    );
    await settle(() => until(ben, "08:00"));
    expect([rang(anna), rang(ben)]).toEqual([[], ["07:00"]]);
  });
});
