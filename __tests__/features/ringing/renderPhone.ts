import { screen } from "@testing-library/react-native";

import { until } from "../../core/ringing/scene";
import { showApp } from "../../support/screens";

/** Renders `Root` (the whole app by default) for a phone from `createScene`. */
export async function renderPhone(phone, Root?) {
  const app = await showApp({ time: phone.time }, phone, Root);
  return {
    ...app,
    advanceTo: (time: string) => app.settle(() => until(phone, time)),
  };
}

/** The names of the buttons that a screen reader can reach. */
export const getButtonNames = () =>
  screen.queryAllByRole("button").map(({ props }) => props.accessibilityLabel);
