import equal from "fast-deep-equal";

import type { Core } from "../../../core/core";
import { describeFailure } from "../../../core/failure";
import type { ClockRequest } from "../../../core/platform/events";
import { alarmsOf } from "../../../core/sync/view";
import { tabLink } from "../../../models/routes";
import { saveAlarm } from "./alarms";
import { convertToDraft, createDraft } from "./draft";

type AlarmRequest = Extract<ClockRequest, { kind: "setAlarm" }>;

const controlCharacters = /\p{Cc}/gu;

/** Switches on an identical personal alarm if one exists, so that repeated requests add no duplicates. */
async function saveRequestedAlarm(
  core: Core,
  request: AlarmRequest,
): Promise<void> {
  const state = core.store.get();
  const defaults = createDraft(state);
  const draft = {
    ...defaults,
    hour: request.hour,
    minute: request.minute,
    repeatDays: request.repeatDays,
    label: request.label.replace(controlCharacters, " ").trim(),
    vibrate: request.vibrate ?? defaults.vibrate,
  };
  const identicalAlarm = Object.values(alarmsOf(state))
    .filter(
      ({ hour, minute }) => hour === draft.hour && minute === draft.minute,
    )
    .find((alarm) => equal(convertToDraft(alarm), draft));
  await saveAlarm(core, draft, identicalAlarm);
}

/** Handles an assistant's "setAlarm" requests. No screen may be mounted, so a failure shows a notification. */
export function handleAlarmRequests(core: Core): void {
  core.on(async (event) => {
    if (event.type !== "request" || event.request.kind !== "setAlarm") return;
    try {
      await saveRequestedAlarm(core, event.request);
    } catch (error) {
      await core.services.notifications.show({
        id: "alarm-request",
        category: "missed",
        title: core.i18n.t("alarms.failure.request"),
        body: describeFailure(core.i18n.t, error),
        link: tabLink("Alarms"),
      });
    }
  });
}
