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

/** The remaining time of `countdown` or, if it has rounds, of its current phase. */
export function CountdownDigits({
  countdown,
  ...textProps
}: CountdownDigitsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { remainingSec } = usePhase(countdown);
  return (
    <Digits
      {...textProps}
      role="timer"
      aria-label={t("timers.left", {
        length: format.duration(remainingSec, "long"),
      })}
      testID="countdown-digits"
    >
      {formatDigits(remainingSec)}
    </Digits>
  );
}
