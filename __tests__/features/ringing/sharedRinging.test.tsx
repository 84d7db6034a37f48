import { fireEvent, screen } from "@testing-library/react-native";

import { LockScreenApp } from "../../../src/app/LockScreenApp";
import { act, addPersonal, titles, until } from "../../core/ringing/scene";
import {
  deleteAlarm,
  editAlarm,
  noticesOn,
  setOffline,
} from "../../core/sync/scene";
import { renderPhone } from "./renderPhone";
import { createSharedAlarm } from "./support";

const together = { responseMode: "together" };

const getResponseActions = ({ onServer }) =>
  Object.values(onServer().responses).map(({ action }) => action);
const getAnswerLabels = () =>
  screen
    .queryAllByTestId("ring-answer")
    .map(({ props }) => props["aria-label"]);

/** Renders Ben's ringing screen at 07:00. */
async function renderRing(family) {
  await until(family.ben, "07:00");
  return renderPhone(family.ben, LockScreenApp);
}

test.each([
  ["Snooze 10 min", "snoozed"],
  ["Dismiss", "dismissed"],
  ["I'm up", "up"],
])(
  "a screen reader's click on %s responds with %s",
  async (name, expectedAction) => {
    const family = await createSharedAlarm();
    const app = await renderRing(family);

    // TalkBack and VoiceOver activate a control with a click event, and no touch sequence.
    await app.settle(() =>
      fireEvent(screen.getByRole("button", { name }), "click", {}),
    );

    expect(getResponseActions(family)).toEqual([expectedAction]);
    expect(family.ben.sounding()).toEqual([]);
  },
);

test("an offline phone can dismiss an alarm that an editor deleted during the ring", async () => {
  const family = await createSharedAlarm();
  await setOffline(family.ben);
  const app = await renderRing(family);
  await app.settle(() => deleteAlarm(family.anna, family.alarmId));
  expect(family.ben.sounding()).toHaveLength(1);

  await app.press("ring-dismiss");

  expect(family.ben.sounding()).toEqual([]);
});

describe("an individual alarm", () => {
  test.each([
    ["up", ["Anna is up"]],
    ["dismiss", ["Anna stopped it"]],
    ["snooze", []],
  ])("after another member's %s lists %j", async (action, expectedLabels) => {
    const family = await createSharedAlarm();
    const app = await renderRing(family);

    await app.settle(() => family.anna.press(action));

    expect(screen.getByTestId("ring-title")).toHaveTextContent("School");
    expect(getAnswerLabels()).toEqual(expectedLabels);
  });

  test("that was moved later omits the answers to its earlier time", async () => {
    const { anna, ben, alarmId } = await createSharedAlarm();
    await until(ben, "07:00");
    await act(anna, "press", "up");
    await act(ben, "press", "up");
    await editAlarm(anna, alarmId, { hour: 8, setAt: anna.wall() });
    await until(ben, "08:00");

    await renderPhone(ben, LockScreenApp);

    expect(screen.getByTestId("ring-title")).toHaveTextContent("School");
    expect(getAnswerLabels()).toEqual([]);
  });
});

describe('a "together" alarm', () => {
  async function renderAnsweredByAnna() {
    const family = await createSharedAlarm(together);
    const app = await renderRing(family);
    await app.settle(() => family.anna.press("dismiss"));
    return { ...family, app };
  }

  test("says that Dismiss stops everyone", async () => {
    await renderRing(await createSharedAlarm(together));

    expect(screen.getByTestId("ring-note")).toHaveTextContent(
      /^Dismiss .* for everyone$/,
    );
  });

  test("names the member who stopped it", async () => {
    await renderAnsweredByAnna();

    expect(screen.getByTestId("remote-answer")).toHaveTextContent(
      /Anna stopped it/,
    );
  });

  test("removes the notice when the answer is closed", async () => {
    const { app, ben } = await renderAnsweredByAnna();

    await app.press("remote-answer-close");

    expect(screen.queryByTestId("remote-answer")).not.toBeOnTheScreen();
    expect(noticesOn(ben, "answeredByOther")).toEqual([]);
  });

  test("keeps the notice when the answer times out unread", async () => {
    const { app, ben } = await renderAnsweredByAnna();

    await app.advance(60_000);

    expect(screen.queryByTestId("remote-answer")).not.toBeOnTheScreen();
    expect(noticesOn(ben, "answeredByOther")).toHaveLength(1);
  });
});

describe('a personal and a "together" alarm at the same time', () => {
  async function dismissPersonalAlarm() {
    const family = await createSharedAlarm(together);
    await addPersonal(family.ben, { label: "Gym" });
    const app = await renderRing(family);
    await app.settle(() =>
      fireEvent.press(screen.getByRole("radio", { name: "Gym" })),
    );
    await app.press("ring-dismiss");
    return { family, app };
  }

  test("are both listed, with one sound", async () => {
    const family = await createSharedAlarm(together);
    await addPersonal(family.ben, { label: "Gym" });

    await renderRing(family);

    const names = screen
      .getAllByRole("radio")
      .map(({ props }) => props.accessibilityLabel);
    expect(names.sort()).toEqual(["Gym", "School"]);
    expect(family.ben.sounding()).toHaveLength(1);
  });

  test("dismissing the personal one leaves the shared one unanswered", async () => {
    const { family } = await dismissPersonalAlarm();

    expect(screen.getByTestId("ring-title")).toHaveTextContent("School");
    expect(family.ben.sounding()).toHaveLength(1);
    expect(getResponseActions(family)).toEqual([]);
  });

  test("a double tap answers only the selected one", async () => {
    const { family, app } = await dismissPersonalAlarm();

    await app.advance(200);
    await app.press("ring-dismiss");

    expect(titles(family.ben)).toEqual(["School"]);
  });

  test("the remaining one can be answered a second later", async () => {
    const { family, app } = await dismissPersonalAlarm();

    await app.advance(1000);
    await app.press("ring-up");

    expect(getResponseActions(family)).toEqual(["up"]);
  });
});
