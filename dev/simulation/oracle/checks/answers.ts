import type { AlarmResponse, ResponseFields } from "@social-clock/contract";

import { type Episode, mayBeEnded } from "../episodes";
import { type CheckContext, getInterval } from "../frame";

/** A Dismiss or "I'm up" that the app has stored for a shared alarm is sent to the server. */
export function checkAnswerDelivery(
  { frames, trace, count, fail }: CheckContext,
  episode: Episode,
): void {
  const { sourceId, key, presses } = episode;
  const press = presses.find(
    ({ action }) => action === "dismiss" || action === "up",
  );
  if (!press || mayBeEnded(frames, episode, press.at - 1)) return;

  const { at, view, isReconciled } = getInterval(frames, press.at).lastFrame;
  // An import replaces the profile together with its outbox.
  const isProfileReplaced = getInterval(frames, at, Infinity).frames.some(
    (frame) => frame.view.profileId !== view.profileId,
  );
  const isStored = at === press.at && isReconciled;
  if (!isStored || isProfileReplaced || !view.alarms[sourceId]?.groupId) return;

  count("checked: answer reaches the server");
  const expectedAction = press.action === "up" ? "up" : "dismissed";
  const isSent = trace.serverWrites.some(({ route, input, output }) => {
    if (route !== "postResponse") return false;
    const { alarmId, date, action } = input as ResponseFields;
    return (
      alarmId === sourceId &&
      key.startsWith(date) &&
      action === expectedAction &&
      (!output || (output as AlarmResponse).profileId === view.profileId)
    );
  });
  if (!isSent)
    fail(
      "lost answer",
      at,
      `${press.action} on ${sourceId}:${key} was never sent`,
    );
}
