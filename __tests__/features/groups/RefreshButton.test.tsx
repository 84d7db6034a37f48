import { fireEvent, screen } from "@testing-library/react-native";

import { createWorld } from "../../../dev/phone/world";
import { showApp } from "../../support/screens";

test.each([
  ["online", false, /^Up to date$/],
  ["offline", true, /^The server can't be reached/],
])(
  "Refresh reports its result when %s",
  async (_state, isAirplaneMode, expectedText) => {
    const world = createWorld();
    const phone = await world.openPhone();
    const { settle } = await showApp(world, phone);
    const { sync, newId } = phone.core;
    await settle(() =>
      sync.call("createGroup", { id: newId(), name: "Family" }),
    );
    await settle(() => phone.open("socialclock://groups"));
    await settle(() => phone.setAirplane(isAirplaneMode));

    await settle(() =>
      fireEvent.press(screen.getByRole("button", { name: "Refresh" })),
    );

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);
