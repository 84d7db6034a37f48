import type { Alarm } from "@social-clock/contract";
import { useState } from "react";

import { Row } from "../../../../components/Row";
import { Section } from "../../../../components/Section";
import { addDays } from "../../../../core/time/dates";
import { repeats } from "../../../../core/time/ringTimes";
import { localTime } from "../../../../core/time/zones";
import { useCore } from "../../../../hooks/useCore";
import { useAttempt, useTask } from "../../../../hooks/useFeedback";
import { useSelector } from "../../../../hooks/useSelector";
import { useFormatContext } from "../../hooks/useFormatContext";
import { describeInstant } from "../../services/alarmText";
import {
  type ExceptionScope,
  getRingToSkip,
  pauseAlarm,
  skipNextRing,
} from "../../services/exceptions";
import type { AlarmStatus } from "../../services/status";
import { ExceptionLines } from "../ExceptionLines";
import { DatePicker } from "./DatePicker";

const defaultPauseDays = 7;

interface ExceptionRowProps {
  alarm: Alarm;
  scope: ExceptionScope;
}

function SkipRow({ alarm, scope }: ExceptionRowProps) {
  const core = useCore();
  const formatContext = useFormatContext();
  const { run } = useTask();
  const ring = useSelector((state) =>
    getRingToSkip(state, alarm, scope, formatContext.now),
  );
  if (!ring) return null;
  return (
    <Row
      icon="debug-step-over"
      title={formatContext.t(
        `alarms.exception.skipAction.${alarm.groupId ? scope : "personal"}`,
      )}
      description={describeInstant(formatContext, ring.dueAt)}
      onPress={() => run(() => skipNextRing(core, alarm, scope))}
      testID={`skip-${scope}`}
    />
  );
}

function PauseRow({ alarm, scope }: ExceptionRowProps) {
  const core = useCore();
  const attempt = useAttempt();
  const { t, now, zone } = useFormatContext();
  const [isPickerOpen, setPickerOpen] = useState(false);
  const today = localTime(now, zone).date;
  return (
    <>
      <Row
        icon="pause-circle-outline"
        title={t(
          `alarms.exception.pauseAction.${alarm.groupId ? scope : "personal"}`,
        )}
        description={t("alarms.exception.pause.hint")}
        onPress={() => setPickerOpen(true)}
        testID={`pause-${scope}`}
      />
      {isPickerOpen && (
        <DatePicker
          value={addDays(today, defaultPauseDays)}
          earliest={addDays(today, 1)}
          onCancel={() => setPickerOpen(false)}
          onPick={(date) => {
            setPickerOpen(false);
            attempt(() => pauseAlarm(core, alarm, scope, date));
          }}
        />
      )}
    </>
  );
}

/** Skips and pauses of a stored repeating alarm. They are saved immediately, independently of the form. */
export function ExceptionSection({ status }: { status: AlarmStatus }) {
  const formatContext = useFormatContext();
  const { alarm } = status;
  const scopes: ExceptionScope[] = [];
  if (status.isSwitchedOn && !status.inactiveReason) scopes.push("me");
  if (alarm.groupId && alarm.enabled && status.isEditable)
    scopes.push("everyone");
  if (!repeats(alarm) || scopes.length === 0) return null;

  return (
    <Section
      title={formatContext.t("alarms.exception.title")}
      note={formatContext.t("alarms.exception.note")}
    >
      {scopes.map((scope) => (
        <SkipRow key={scope} alarm={alarm} scope={scope} />
      ))}
      {scopes.map((scope) => (
        <PauseRow key={scope} alarm={alarm} scope={scope} />
      ))}
      <ExceptionLines formatContext={formatContext} status={status} />
    </Section>
  );
}
