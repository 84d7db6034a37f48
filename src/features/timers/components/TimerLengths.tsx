import { limits, roundsSeconds } from "@social-clock/contract";
import { type Control, useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { SwitchRow } from "../../../components/Row";
import { Section } from "../../../components/Section";
import { SliderRow } from "../../../components/SliderRow";
import { useFormat } from "../../../hooks/useFormat";
import {
  lengthFault,
  type ParsedTimer,
  roundsOf,
  type TypedTimer,
} from "../services/timerForm";
import { FaultText } from "./FaultText";
import { LengthField } from "./LengthField";

interface TimerLengthsProps {
  control: Control<TypedTimer, unknown, ParsedTimer>;
  onChanged(): void;
  disabled: boolean;
}

/** One length or, in rounds, the work, the break and how many. */
export function TimerLengths(props: TimerLengthsProps) {
  const { control, onChanged, disabled } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const inRounds = useController({ control, name: "inRounds" }).field;
  const count = useController({ control, name: "count" });
  const [work, rest] = useWatch({ control, name: ["work", "rest"] });

  function describe(rounds: number) {
    const total = roundsSeconds(roundsOf({ work, rest, count: rounds }));
    const many = t("timers.rounds.many", { rounds });
    return lengthFault(total)
      ? many
      : `${many} · ${t("timers.rounds.inAll", { length: format.duration(total) })}`;
  }

  return (
    <>
      <LengthField
        {...props}
        name="work"
        title={t(inRounds.value ? "timers.rounds.work" : "timers.edit.length")}
      />
      {inRounds.value && (
        <LengthField {...props} name="rest" title={t("timers.rounds.rest")} />
      )}
      {count.fieldState.error && <FaultText fault="roundsTooLong" />}
      <Section>
        <SwitchRow
          title={t("timers.rounds.title")}
          description={t("timers.rounds.about")}
          icon="repeat"
          checked={inRounds.value}
          onChange={(on) => {
            inRounds.onChange(on);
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
            describe={describe}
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
