import { useTranslation } from "react-i18next";

import { ClockTime } from "../../../components/ClockTime";
import { Digits } from "../../../components/Digits";
import { phaseOf } from "../../../core/ringing/phases";
import { countdownsOf } from "../../../core/sync/view";
import { minuteMs } from "../../../core/time/dates";
import { formatDigits } from "../../../core/time/format";
import { localTime } from "../../../core/time/zones";
import { useCore } from "../../../hooks/useCore";
import { useFormat } from "../../../hooks/useFormat";
import { useNow } from "../../../hooks/useNow";
import { useSelector } from "../../../hooks/useSelector";
import type { Occurrence } from "../../../models/Ledger";
import { useDigitSize } from "./RingLayout";

const minCharacterCount = "00:00".length;
/** The width reserved for AM or PM, in digits. */
const periodCharacterCount = 1.5;

function CurrentTime() {
  const now = useNow(useCore().time.wall, { everyMs: minuteMs });
  const zone = useSelector(({ live }) => live.zone);
  const time = localTime(now, zone);
  const { digits, period } = useFormat().timeParts(time);
  const size = useDigitSize(
    digits.length + (period ? periodCharacterCount : 0),
  );
  return <ClockTime time={time} size={size} testID="ring-time" />;
}

function TimerDigits({ text, label }: { text: string; label: string }) {
  const size = useDigitSize(Math.max(text.length, minCharacterCount));
  return (
    <Digits role="timer" aria-label={label} size={size} testID="ring-time">
      {text}
    </Digits>
  );
}

/** Counts up from the timer's end, on the steady clock. */
function Overrun({ ring }: { ring: Occurrence }) {
  const { t } = useTranslation();
  const format = useFormat();
  const endedAt = (ring.soundedAt ?? ring.at) - ring.lateMs;
  const now = useNow(useCore().time.steady, { everyMs: 1000, from: endedAt });
  const seconds = Math.max(0, Math.floor((now - endedAt) / 1000));
  return (
    <TimerDigits
      text={`${seconds > 0 ? "−" : ""}${formatDigits(seconds)}`}
      label={t("ringing.overrun", {
        duration: format.duration(seconds, "long"),
      })}
    />
  );
}

/** Counts down the phase that started when `ring.phase` ended. */
function PhaseRemaining({ ring }: { ring: Occurrence }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { time } = useCore();
  const countdown = useSelector((state) => countdownsOf(state)[ring.sourceId]);
  const now = useNow(() => time.nowFor(ring), {
    everyMs: 1000,
    from: countdown?.startAtUtc,
  });
  if (!countdown) return null;

  const seconds = Math.max(
    0,
    Math.ceil(phaseOf(countdown, now).remainingMs / 1000),
  );
  return (
    <TimerDigits
      text={formatDigits(seconds)}
      label={t("ringing.phaseRemaining", {
        duration: format.duration(seconds, "long"),
      })}
    />
  );
}

/** The only part of the ringing screen that re-renders on a tick. */
export function RingDigits({ ring }: { ring: Occurrence }) {
  if (ring.kind !== "timer") return <CurrentTime />;
  return ring.phase ? <PhaseRemaining ring={ring} /> : <Overrun ring={ring} />;
}
