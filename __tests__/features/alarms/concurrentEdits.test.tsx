import { fireEvent, screen } from "@testing-library/react-native";

import { groupLink } from "../../../src/models/routes";
import { nextOn } from "../../core/ringing/scene";
import { editAlarm, noticesOn, setOffline } from "../../core/sync/scene";
import {
  getRowNames,
  renderPersonalAlarms,
  renderSharedAlarm,
} from "./support";

const notSavedMessage = /^Your change could not be saved/;

function restrictEditingToAdmins({ anna, groupId, settle }) {
  return settle(() =>
    anna.core.sync.call("updateGroup", { groupId, editPolicy: "admins" }),
  );
}

test("an unedited form shows another member's edit", async () => {
  const app = await renderSharedAlarm();
  await app.pressControls("alarm-open");

  await app.settle(() => editAlarm(app.anna, app.alarmId, { hour: 8 }));

  expect(screen.getByTestId("alarm-edit-time")).toHaveTextContent(/^08:00/);
  expect(screen.queryAllByTestId("alarm-conflict")).toHaveLength(0);
});

test("saving an unedited form does not override another member's offline edit", async () => {
  const { anna, ben, alarmId, settle, pressControls } =
    await renderSharedAlarm();
  await settle(() => setOffline(anna));
  await settle(() => editAlarm(anna, alarmId, { hour: 8 }));

  await pressControls("alarm-open", "alarm-save");

  await settle(() => setOffline(anna, false));
  expect(nextOn(ben, alarmId)).toBe("08:00");
});

describe("when editing is restricted to admins while the form is open", () => {
  test("an edited form reverts to the stored alarm and says so", async () => {
    const app = await renderSharedAlarm();
    await app.pressControls("alarm-open", "alarm-edit-time");
    await app.pickTime(9, 0);

    await restrictEditingToAdmins(app);

    expect(screen.getByText("Only editors can change this")).toBeVisible();
    expect(screen.getByTestId("alarm-edit-time")).toHaveTextContent(/^07:00/);
    expect(screen.getByTestId("toast")).toHaveTextContent(notSavedMessage);
  });

  test("a new alarm keeps its values and can be saved as a personal alarm", async () => {
    const app = await renderSharedAlarm({ hour: 9 });
    await app.pressControls(
      "add-alarm",
      "group-row",
      `group-row-${app.groupId}`,
    );
    await app.enterLabel("Bus");
    await restrictEditingToAdmins(app);

    await app.pressControls("alarm-save");
    expect(screen.getByTestId("failure")).toHaveTextContent(notSavedMessage);

    await app.pressControls("group-row", "group-row-null", "alarm-save");
    expect(getRowNames()).toContain("07:00, Bus, Today");
  });
});

test("a refusal is reported on the group's screen", async () => {
  const { anna, ben, groupId, alarmId, settle } = await renderSharedAlarm();
  await settle(() => setOffline(ben));
  await settle(() => editAlarm(ben, alarmId, { hour: 9 }));
  await settle(() => editAlarm(anna, alarmId, { hour: 8 }));
  await settle(() => ben.open(groupLink(groupId)));

  await settle(() => setOffline(ben, false));

  expect(screen.getByTestId("toast")).toHaveTextContent(
    /^Your change could not be saved.*School stays at 08:00/,
  );
});

describe("deleting a shared alarm", () => {
  test("and pressing Undo changes nothing for the other members", async () => {
    const app = await renderSharedAlarm();
    await app.pressControls("alarm-open", "alarm-delete");
    await app.advance(5000);

    await app.pressControls("undo");

    await app.advance(60_000);
    expect(app.ben.sent("deleteAlarm")).toEqual([]);
    expect(nextOn(app.ben, app.alarmId)).toBe("07:00");
  });

  test("offers no Undo after the app was in the background, which sends the deletion", async () => {
    const { anna, ben, settle, pressControls } = await renderSharedAlarm();
    await pressControls("alarm-open", "alarm-delete");

    await settle(() => ben.leave());
    await settle(() => ben.open());

    expect(noticesOn(anna, "alarmLost")).toHaveLength(1);
    expect(screen.queryAllByTestId("undo").length).toBe(0);
  });
});

test("a double tap on Save stores one alarm", async () => {
  const { settle, pressControls } = await renderPersonalAlarms([]);
  await pressControls("add-alarm");
  const saveButton = screen.getByTestId("alarm-save");

  await settle(() => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(getRowNames()).toEqual(["07:00, Today"]);
});

test("a tap on a second row while the editor opens does not copy the first alarm over it", async () => {
  const { pressElement, pressControls } = await renderPersonalAlarms([
    { hour: 7, label: "Gym" },
    { hour: 9, label: "Work" },
  ]);
  const [firstRow, secondRow] = screen.getAllByTestId("alarm-open");

  await pressElement(firstRow);
  await pressElement(secondRow);
  await pressControls("alarm-save");

  expect(getRowNames()).toEqual(["07:00, Gym, Today", "09:00, Work, Today"]);
});
