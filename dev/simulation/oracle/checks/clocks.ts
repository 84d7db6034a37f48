import type { CheckContext } from "../frame";
import { onTimeToleranceMs } from "../tolerances";

/** Verifies the two clock offsets from which the expected countdown ends are computed. */
export function checkClocks({
  frames,
  phone,
  trace,
  fail,
}: CheckContext): void {
  /** Across a reboot the app can measure elapsed time only with the wall clock. */
  let hasRebooted = false;
  frames.forEach((frame, index) => {
    const previous = frames[index - 1] ?? frame;
    hasRebooted ||= !frame.device.isPowered;
    const jumpMs = frame.view.steadyOffsetMs - previous.view.steadyOffsetMs;
    const wasClockSet =
      previous.hasUnobservedClockChange ||
      frame.device.clockOffsetMs !== previous.device.clockOffsetMs;
    if (Math.abs(jumpMs) > onTimeToleranceMs && !(hasRebooted && wasClockSet))
      fail("clock error", frame.at, `the steady clock jumped by ${jumpMs} ms`);
    if (frame.isReconciled) hasRebooted = false;
  });

  const { serverOffsetMs } = phone.finalState.view;
  if (Math.abs(serverOffsetMs) > onTimeToleranceMs)
    fail(
      "clock error",
      trace.until,
      `the estimate of server time is off by ${serverOffsetMs} ms`,
    );
}
