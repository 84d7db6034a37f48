import {
  type Alarm,
  type AlarmFields,
  alarmZone,
  isFor,
} from "@social-clock/contract";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, Text, TouchableRipple } from "react-native-paper";

import { ClockTime } from "../../../../components/ClockTime";
import { QuietText } from "../../../../components/QuietText";
import { TimePicker } from "../../../../components/TimePicker";
import { ringsIn } from "../../../../core/ringing/schedule";
import { myChoice } from "../../../../core/ringing/standing";
import { useSelector } from "../../../../hooks/useSelector";
import { radius, spacing } from "../../../../theme/spacing";
import { useColors } from "../../../../theme/theme";
import { formatZoneLabel } from "../../../worldClock/services/formatZoneLabel";
import type { DraftFieldProps } from "../../hooks/useAlarmForm";
import { useFormatContext } from "../../hooks/useFormatContext";
import { describeAlarm, describeWait } from "../../services/alarmText";
import type { Draft } from "../../services/draft";

interface TimeCardProps extends DraftFieldProps {
  draft: Draft & AlarmFields;
  /** The stored alarm. Undefined for a new one. */
  alarm: Alarm | undefined;
}

/** Shows the draft's time, schedule and next ring, and opens the time picker. */
export function TimeCard({ draft, alarm, onChange, disabled }: TimeCardProps) {
  const colors = useColors();
  const formatContext = useFormatContext();
  const { t, format, zone, now } = formatContext;
  const [isPickerOpen, setPickerOpen] = useState(false);
  const nextRing = useSelector((state) =>
    isFor(draft, state.profile?.id ?? "")
      ? ringsIn(draft, zone, now, 1, alarm && myChoice(state, alarm))[0]
      : undefined,
  );

  const time = { hour: draft.hour, minute: draft.minute };
  const scheduleZone = alarmZone(draft, zone);
  const { repeat } = describeAlarm(
    { ...formatContext, zone: scheduleZone },
    draft,
  );
  const schedule =
    draft.zoneMode === "group"
      ? `${repeat} · ${t("alarms.edit.zoneTime", { zone: formatZoneLabel(scheduleZone) })}`
      : repeat;
  const inDeviceZone = describeAlarm(formatContext, draft, nextRing);
  const deviceTime =
    inDeviceZone.day &&
    t("alarms.deviceTime", {
      when: `${inDeviceZone.day} ${format.time(inDeviceZone.time)}`,
    });
  const countdown =
    nextRing &&
    t("alarms.ringsIn", { wait: describeWait(formatContext, nextRing.dueAt) });
  const accessibleName = [
    t("alarms.edit.time", { time: format.time(time) }),
    schedule,
    deviceTime,
    countdown,
  ]
    .filter(Boolean)
    .join(t("alarms.comma"));

  return (
    <>
      <TouchableRipple
        borderless
        role="button"
        aria-label={accessibleName}
        disabled={disabled}
        onPress={() => setPickerOpen(true)}
        style={[styles.card, { backgroundColor: colors.surface }]}
        testID="alarm-edit-time"
      >
        <View style={styles.content}>
          <ClockTime
            time={time}
            size={72}
            weight="medium"
            color={disabled ? colors.onSurfaceVariant : colors.primary}
          />
          <Text variant="titleMedium" style={styles.text}>
            {schedule}
          </Text>
          {deviceTime && (
            <QuietText style={styles.text}>{deviceTime}</QuietText>
          )}
          {countdown && <QuietText style={styles.text}>{countdown}</QuietText>}
          {!disabled && (
            <View style={styles.editIcon}>
              <Icon
                source="pencil-outline"
                size={20}
                color={colors.onSurfaceVariant}
              />
            </View>
          )}
        </View>
      </TouchableRipple>
      {isPickerOpen && (
        <TimePicker
          value={time}
          onCancel={() => setPickerOpen(false)}
          onPick={(pickedTime) => {
            setPickerOpen(false);
            onChange(pickedTime);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card },
  content: {
    alignItems: "center",
    padding: spacing.base,
    paddingVertical: spacing.lg,
  },
  text: { textAlign: "center" },
  editIcon: { position: "absolute", top: spacing.md, right: spacing.md },
});
