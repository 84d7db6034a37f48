import { limits } from "@social-clock/contract";

import type { Core } from "../../../core/core";
import { describeFailure, ExplainedFailure } from "../../../core/failure";
import { tabLink } from "../../../models/routes";
import { startQuickTimer } from "./countdowns";
import { validateDuration } from "./timerForm";

async function startRequestedTimer(
  core: Core,
  durationSec: number,
  label: string,
) {
  const durationError = validateDuration(durationSec);
  if (durationError)
    throw new ExplainedFailure(core.i18n.t(`timers.errors.${durationError}`));
  const singleLineLabel = label.replace(/\s+/g, " ").trim();
  await startQuickTimer(
    core,
    durationSec,
    [...singleLineLabel].slice(0, limits.labelLength).join(""),
  );
}

/** Handles the system's "setTimer" requests. They can arrive headless, so a failure posts a notification. */
export function handleTimerRequests(core: Core): void {
  core.on(async (event) => {
    if (event.type !== "request" || event.request.kind !== "setTimer") return;
    const { t } = core.i18n;
    try {
      await startRequestedTimer(
        core,
        event.request.durationSec,
        event.request.label,
      );
    } catch (error) {
      await core.services.notifications.show({
        id: "timer-request",
        category: "missed",
        title: t("timers.notStarted"),
        body: describeFailure(t, error),
        link: tabLink("Timers"),
      });
    }
  });
}
