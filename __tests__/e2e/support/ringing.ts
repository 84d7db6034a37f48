import type { RingAction } from "../../../src/core/platform/scheduler";
import { expect, type PhonePage } from "./stage";

/** Waits for the ringing screen, with `title` if given, and for exactly one sound to play. */
export async function expectRinging(phone: PhonePage, title?: string) {
  await expect(phone.getByTestId("ringing-screen")).toBeVisible();
  if (title) await expect(phone.getByTestId("ring-title")).toHaveText(title);
  await expect.poll(phone.audible).toHaveLength(1);
}

/** Waits until the ringing screen is gone and no sound plays. */
export async function expectNotRinging(phone: PhonePage) {
  await expect(phone.getByTestId("ringing-screen")).toBeHidden();
  await expect.poll(phone.audible).toEqual([]);
}

/** Presses a button of the displayed ring. "dismiss" is also a timer's Stop, and "extend" is its +1 minute. */
export async function answerRing(phone: PhonePage, action: RingAction) {
  await phone.getByTestId(`ring-${action}`).click();
}

/** Closes the screen that names the member whose answer ended a "together" alarm. */
export async function closeRemoteAnswer(phone: PhonePage) {
  await phone.getByTestId("remote-answer-close").click();
  await expect(phone.getByTestId("remote-answer")).toBeHidden();
}
