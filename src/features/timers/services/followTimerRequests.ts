import { limits } from "@social-clock/contract";

import type { Core } from "../../../core/core";
import { describeFailure, ExplainedFailure } from "../../../core/failure";
import { tabLink } from "../../../models/routes";
import { startQuickTimer } from "./countdowns";
import { lengthFault } from "./timerForm";

/** Starts the timers that an assistant asks for. There may be no screen, so a failure is a notification. */
export function followTimerRequests(core: Core): void {
  core.on(async (event) => {
    if (event.type !== "request" || event.request.kind !== "setTimer") return;
    const { t } = core.i18n;
    const { durationSec, label } = event.request;
    try {
      const fault = lengthFault(durationSec);
      if (fault) throw new ExplainedFailure(t(`timers.faults.${fault}`));
      await startQuickTimer(
        core,
        durationSec,
        [...label.trim()].slice(0, limits.labelLength).join(""),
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
