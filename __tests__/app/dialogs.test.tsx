import { fireEvent, screen } from "@testing-library/react-native";
import { Keyboard } from "react-native";

import { openTab } from "../support/openTab";

async function openNameDialog() {
  const app = await openTab("Stopwatch");
  await app.press("open-settings");
  await app.press("profile-name");
  // The handler's promise settles only after the question is answered, so it is not returned.
  const pressBackdrop = () =>
    app.settle(() => {
      fireEvent.press(screen.getByTestId("modal-backdrop"));
    });
  return { ...app, pressBackdrop };
}

test("a tap on the backdrop closes an unedited name dialog", async () => {
  const { pressBackdrop } = await openNameDialog();

  await pressBackdrop();

  expect(screen.queryByTestId("display-name-field")).toBeNull();
  expect(screen.queryByTestId("question")).toBeNull();
});

test("a tap on the backdrop keeps an edited name unless the user discards it", async () => {
  const { press, pressBackdrop, type } = await openNameDialog();
  await type("display-name-field", "Mia");

  await pressBackdrop();
  await press("question-close");
  expect(screen.getByTestId("display-name-field")).toHaveDisplayValue("Mia");

  await pressBackdrop();
  await press("question-confirm");
  expect(screen.queryByTestId("display-name-field")).toBeNull();
});

test("the screen is hidden from screen readers while a dialog is open", async () => {
  const { press } = await openNameDialog();
  expect(screen.queryByRole("button", { name: "Back" })).toBeNull();

  await press("display-name-close");
  expect(screen.getByRole("button", { name: "Back" })).toBeOnTheScreen();
});

test("opening a dialog dismisses the keyboard", async () => {
  const { press } = await openTab("Alarms");
  await press("add-alarm");
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");

  await press("sound-row");

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
