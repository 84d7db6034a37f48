import { limits, roundsSeconds } from "@social-clock/contract";
import { type Control, useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { SwitchRow } from "../../../components/Row";
import { Section } from "../../../components/Section";
import { SliderRow } from "../../../components/SliderRow";
import { useFormat } from "../../../hooks/useFormat";
import {
  type ParsedTimer,
  parseRounds,
  type TimerFormValues,
  validateDuration,
} from "../services/timerForm";
import { DurationErrorText } from "./DurationErrorText";
import { DurationField } from "./DurationField";

interface TimerDurationsProps {
  control: Control<TimerFormValues, unknown, ParsedTimer>;
  onChanged(): void;
  disabled: boolean;
}

/** The duration field or, with rounds enabled, the work duration, break duration and round count. */
export function TimerDurations(props: TimerDurationsProps) {
  const { control, onChanged, disabled } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const inRounds = useController({ control, name: "inRounds" }).field;
  const count = useController({ control, name: "count" });
  const [work, rest] = useWatch({ control, name: ["work", "rest"] });

  function describeRoundCount(rounds: number) {
    const totalSec = roundsSeconds(parseRounds({ work, rest, count: rounds }));
    const countText = t("timers.rounds.many", { rounds });
    return validateDuration(totalSec)
      ? countText
      : `${countText} · ${t("timers.rounds.inAll", { length: format.duration(totalSec) })}`;
  }

  return (
    <>
      <DurationField
        {...props}
        name="work"
        title={t(inRounds.value ? "timers.rounds.work" : "timers.edit.length")}
      />
      {inRounds.value && (
        <DurationField {...props} name="rest" title={t("timers.rounds.rest")} />
      )}
      {count.fieldState.error && <DurationErrorText error="roundsTooLong" />}
      <Section>
        <SwitchRow
          title={t("timers.rounds.title")}
          description={t("timers.rounds.about")}
          icon="repeat"
          checked={inRounds.value}
          onChange={(checked) => {
            inRounds.onChange(checked);
            onChanged();
          }}
          disabled={disabled}
          testID="timer-rounds"
        />
        {inRounds.value && (
          <SliderRow
            title={t("timers.rounds.number")}
            icon="counter"
            value={count.field.value}
            min={2}
            max={limits.rounds}
            describe={describeRoundCount}
            onChange={(rounds) => {
              count.field.onChange(rounds);
              onChanged();
            }}
            disabled={disabled}
            testID="timer-count"
          />
        )}
      </Section>
    </>
  );
}
