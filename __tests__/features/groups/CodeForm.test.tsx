import { screen } from "@testing-library/react-native";

import { openTab } from "../../support/openTab";

test("leaving with a typed invite code asks first, and keeps the code", async () => {
  const { press, type } = await openTab("Groups");
  await press("join-by-code");
  await type("join-code", "ABCD");

  await press("back");
  await press("question-close");

  expect(screen.getByTestId("join-code")).toHaveDisplayValue("ABCD");
});

test("leaving with no invite code does not ask", async () => {
  const { press } = await openTab("Groups");
  await press("join-by-code");

  await press("back");

  expect(screen.queryByTestId("join")).toBeNull();
});
