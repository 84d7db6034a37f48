import { expectRinging } from "../support/ringing";
import { expect, type PhonePage } from "../support/stage";

/** The instant of the earliest ring that the OS has scheduled. */
function getNextRingTime(phone: PhonePage) {
  return phone.device(
    (device) => device.armed().find(({ kind }) => kind === "ring")?.at,
  );
}

/** Asserts that the next scheduled ring is at the ISO `instant`, jumps there, and waits for `title` to ring. */
export async function expectNextRing(
  stage,
  phone: PhonePage,
  instant: string,
  title: string,
) {
  await expect.poll(() => getNextRingTime(phone)).toBe(Date.parse(instant));
  await stage.jumpTo(instant);
  await expectRinging(phone, title);
}
