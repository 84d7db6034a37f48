import { fireEvent, screen } from "@testing-library/react-native";

import { createWorld } from "../../dev/phone/world";
import { tabLink } from "../../src/models/routes";
import { showApp } from "./screens";

/** Renders a new offline phone on `tab`. `press` and `type` take a testID and wait for the resulting work. */
export async function openTab(
  tab,
  { startTime = undefined, ...phoneData } = {},
) {
  const world = createWorld(startTime);
  const phone = world.addPhone({ airplane: true, ...phoneData });
  phone.open(tabLink(tab));
  const { settle, advance } = await showApp(world, phone);
  return {
    world,
    phone,
    settle,
    advance,
    switchTab: (nextTab) => settle(() => phone.open(tabLink(nextTab))),
    press: (testId) =>
      settle(() => fireEvent.press(screen.getByTestId(testId))),
    type: (testId, text) =>
      settle(() => fireEvent.changeText(screen.getByTestId(testId), text)),
  };
}
