import type { Countdown } from "@social-clock/contract";
import { useTranslation } from "react-i18next";

import { Digits } from "../../../components/Digits";
import { formatDigits } from "../../../core/time/format";
import { useFormat } from "../../../hooks/useFormat";
import { usePhase } from "../hooks/usePhase";

interface CountdownDigitsProps {
  countdown: Countdown;
  size: number;
  color?: string;
}

/** What is left of it or, in rounds, of the present work or break. */
export function CountdownDigits({ countdown, ...look }: CountdownDigitsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { leftSec } = usePhase(countdown);
  return (
    <Digits
      {...look}
      role="timer"
      aria-label={t("timers.left", {
        length: format.duration(leftSec, "long"),
      })}
      testID="countdown-digits"
    >
      {formatDigits(leftSec)}
    </Digits>
  );
}
