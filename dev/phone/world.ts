import { createFakeBackend } from "../backend/fakeBackend";
import type { PhoneData } from "./hardware";
import { createPhone, type PhoneOptions } from "./phone";
import { createScriptedHolder } from "./scriptedHolder";
import { createVirtualTime } from "./virtualTime";

export type World = ReturnType<typeof createWorld>;
export type WorldPhone = ReturnType<World["addPhone"]>;

type Setup = Partial<PhoneData> &
  Partial<
    Pick<PhoneOptions, "name" | "cap" | "connect" | "randomBytes" | "start">
  >;

/** Simulated phones and a fake backend on virtual time. It begins on a Monday, at 06:00 in Berlin. */
export function createWorld(
  beginning: number | string = "2027-01-11T06:00+01:00",
) {
  const time = createVirtualTime(beginning);
  const backend = createFakeBackend({ clock: time });
  let count = 0;

  function addPhone({
    name = `phone ${++count}`,
    cap,
    connect = backend.connect,
    randomBytes,
    start,
    ...data
  }: Setup = {}) {
    const holder = createScriptedHolder();
    return Object.assign(
      createPhone({
        name,
        time,
        data,
        cap,
        connect,
        holder,
        randomBytes,
        start,
      }),
      { holder },
    );
  }

  return {
    time,
    backend,
    addPhone,
    /** A phone that has been through first launch, with the app open. */
    async openPhone(setup?: Setup) {
      const phone = addPhone(setup);
      phone.open();
      await time.settle();
      return phone;
    },
  };
}
