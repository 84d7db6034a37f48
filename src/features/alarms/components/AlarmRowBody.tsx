import { useNavigation } from "@react-navigation/native";
import equal from "fast-deep-equal";
import { memo } from "react";

import {
  SwipePressable,
  SwipeToDelete,
} from "../../../components/SwipeToDelete";
import { Switch } from "../../../components/Switch";
import { titleOf } from "../../../core/ringing/texts";
import { localTime } from "../../../core/time/zones";
import { useCore } from "../../../hooks/useCore";
import { useAttempt } from "../../../hooks/useFeedback";
import { useColors } from "../../../theme/theme";
import { RosterLine } from "../../roster/components/RosterLine";
import { useAlarmToasts } from "../hooks/useAlarmToasts";
import { switchAlarm } from "../services/alarms";
import type { AlarmDescription, FormatContext } from "../services/alarmText";
import { type AlarmStatus, getStatusMessages } from "../services/status";
import { AlarmSummary, alarmSummaryStyles } from "./AlarmSummary";
import { ExceptionLines } from "./ExceptionLines";
import { SnoozeLine } from "./SnoozeLine";
import { StatusLine } from "./StatusLine";

interface AlarmRowBodyProps {
  formatContext: FormatContext;
  status: AlarmStatus;
  description: AlarmDescription;
  groupName: string | null;
}

function AlarmRowBodyView({
  formatContext,
  status,
  description,
  groupName,
}: AlarmRowBodyProps) {
  const core = useCore();
  const colors = useColors();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const { showNextRing, deleteWithUndo } = useAlarmToasts(formatContext);

  const { t, format } = formatContext;
  const { alarm, next, snooze, inactiveReason, isEditable, isHeld } = status;
  const alarmId = alarm.id;
  const messages = getStatusMessages(formatContext, status, description.time);
  const time = format.time(description.time);
  const label = titleOf({ kind: "alarm", label: alarm.label }, t);
  // The visible text in its visible order, as voice control requires.
  const accessibleName = [
    description.day,
    time,
    alarm.label,
    description.repeat,
    groupName,
    description.nextRing,
    description.origin,
    ...messages.map(({ text }) => text),
  ]
    .filter(Boolean)
    .join(t("alarms.comma"));

  const handleDelete = () => attempt(() => deleteWithUndo(alarm));
  const handleSwitch = (isOn: boolean) =>
    attempt(async () => {
      await switchAlarm(core, alarm, isOn);
      if (isOn) showNextRing(alarmId);
    });

  return (
    <SwipeToDelete
      onDelete={handleDelete}
      disabled={!isEditable}
      testID="alarm-row"
    >
      <SwipePressable
        role="button"
        aria-label={accessibleName}
        accessibilityActions={
          isEditable ? [{ name: "delete", label: t("common.delete") }] : []
        }
        onAccessibilityAction={({ nativeEvent }) => {
          if (nativeEvent.actionName === "delete") handleDelete();
        }}
        onPress={() => navigation.navigate("AlarmEdit", { alarmId })}
        style={({ pressed }) => [
          alarmSummaryStyles.container,
          pressed && { backgroundColor: colors.surfaceVariant },
        ]}
        testID="alarm-open"
      >
        <AlarmSummary
          description={description}
          label={alarm.label}
          groupName={groupName}
          dimmed={isHeld || !(next ?? snooze)}
        />
        {messages.map((message) => (
          <StatusLine key={message.icon} {...message} />
        ))}
      </SwipePressable>
      <Switch
        label={t(
          alarm.groupId ? "alarms.switch.shared" : "alarms.switch.personal",
          { time, label },
        )}
        checked={status.isSwitchedOn && !inactiveReason}
        disabled={inactiveReason !== null}
        onChange={handleSwitch}
        style={alarmSummaryStyles.switch}
        testID="alarm-switch"
      />
      <SnoozeLine formatContext={formatContext} status={status} />
      <ExceptionLines formatContext={formatContext} status={status} />
      {alarm.groupId && <RosterLine alarmId={alarmId} />}
    </SwipeToDelete>
  );
}

/** Replaces `formatContext.now` with its local date, which is all that the row's texts read of it. */
function getComparableProps({ formatContext, ...props }: AlarmRowBodyProps) {
  const { date } = localTime(formatContext.now, formatContext.zone);
  return { ...props, ...formatContext, now: date };
}

export const AlarmRowBody = memo(AlarmRowBodyView, (previous, next) =>
  equal(getComparableProps(previous), getComparableProps(next)),
);
