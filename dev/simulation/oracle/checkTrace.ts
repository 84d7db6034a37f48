import { listDates } from "./calendar";
import { checkAnswerDelivery } from "./checks/answers";
import { checkClocks } from "./checks/clocks";
import { checkLateRings, checkOnTimeRings } from "./checks/missingRings";
import { checkPersonalEdits } from "./checks/personalEdits";
import { checkRingEnds } from "./checks/ringEnds";
import { checkArmedReports, checkRosters } from "./checks/roster";
import { checkSharedAlarms } from "./checks/sharedAlarms";
import {
  checkConvergence,
  checkQueuedWrites,
  checkServerAlarms,
} from "./checks/sharedEdits";
import { checkSnoozes } from "./checks/snoozes";
import { checkUnexpectedRings } from "./checks/unexpectedRings";
import { listEpisodes } from "./episodes";
import type { CheckContext } from "./frame";
import { buildTimeline } from "./timeline";
import { dayMs } from "./tolerances";
import type { Reporter, Trace, Violation } from "./trace";

/** Covers every zone offset together with the largest clock change. */
const dateMarginMs = 2 * dayMs;

function checkPhone(context: CheckContext) {
  const { phone, frames, trace, fail } = context;
  checkOnTimeRings(context);
  checkLateRings(context);
  for (const episode of listEpisodes(phone, frames)) {
    checkUnexpectedRings(context, episode);
    checkSnoozes(context, episode);
    checkRingEnds(context, episode);
    checkAnswerDelivery(context, episode);
  }
  checkClocks(context);
  checkPersonalEdits(context);
  checkSharedAlarms(context);
  checkQueuedWrites(context);
  checkServerAlarms(context);
  checkConvergence(context);
  checkArmedReports(context);
  if (phone.overCapCount > 0)
    fail(
      "cap exceeded",
      trace.until,
      `${phone.overCapCount} entries were added beyond the cap of ${phone.cap}`,
    );
  for (const error of phone.unexpectedErrors)
    fail("unexpected error", trace.until, error);
}

/** Returns the violations in `trace`, earliest first. */
export function checkTrace(
  trace: Trace,
  count: Reporter["count"],
): Violation[] {
  const violations: Violation[] = [];
  const dates = listDates(
    trace.from - dateMarginMs,
    trace.until + dateMarginMs,
  );
  const contexts = trace.phones.map((phone): CheckContext => ({
    trace,
    phone,
    frames: buildTimeline(phone, dates),
    count,
    fail(rule, at, detail) {
      violations.push({ rule, at, detail, phoneName: phone.name });
    },
  }));

  for (const context of contexts) {
    checkPhone(context);
    checkRosters(context, contexts);
  }
  if (!trace.isQuiescent)
    violations.push({
      rule: "write loop",
      at: trace.until,
      detail: "idle phones keep writing to the server",
    });
  return violations.sort((a, b) => a.at - b.at);
}
