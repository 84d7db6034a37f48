import { createWorld } from "../../dev/phone/world";
import { tabLink } from "../../src/models/routes";
import { showApp } from "./screens";

/** Renders a new offline phone on `tab`. */
export async function openTab(
  tab,
  { startTime = undefined, ...phoneData } = {},
) {
  const world = createWorld(startTime);
  const phone = world.addPhone({ airplane: true, ...phoneData });
  phone.open(tabLink(tab));
  const app = await showApp(world, phone);
  return {
    ...app,
    world,
    phone,
    switchTab: (nextTab) => app.settle(() => phone.open(tabLink(nextTab))),
  };
}
