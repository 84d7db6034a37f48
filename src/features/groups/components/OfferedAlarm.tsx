import type { Alarm } from "@social-clock/contract";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { ClockTime } from "../../../components/ClockTime";
import { QuietText } from "../../../components/QuietText";
import { Switch } from "../../../components/Switch";
import { useFormat } from "../../../hooks/useFormat";
import { spacing } from "../../../theme/spacing";
import { useColors } from "../../../theme/theme";
import type { describeAlarm } from "../../alarms/services/wording";

interface OfferedAlarmProps extends ReturnType<typeof describeAlarm> {
  alarm: Alarm;
  checked: boolean;
  onChange(checked: boolean): void;
}

/** An alarm of a group that I have yet to join, in my own time. */
export function OfferedAlarm({
  alarm,
  time,
  repeat,
  origin,
  checked,
  onChange,
}: OfferedAlarmProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const format = useFormat();
  const facts = [repeat, origin, !alarm.enabled && t("groups.join.off")];
  return (
    <View style={styles.row} testID="offered-alarm">
      <View style={styles.head}>
        <ClockTime
          time={time}
          size={32}
          color={
            checked && alarm.enabled
              ? colors.onSurface
              : colors.onSurfaceVariant
          }
        />
        <Switch
          label={t("groups.join.ringsForMe", {
            alarm: `${format.time(time)} ${alarm.label}`.trim(),
          })}
          checked={checked}
          onChange={onChange}
          testID="offered-switch"
        />
      </View>
      {alarm.label ? <Text variant="bodyLarge">{alarm.label}</Text> : null}
      <QuietText>{facts.filter(Boolean).join(" · ")}</QuietText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    padding: spacing.sm,
    paddingLeft: spacing.base,
    paddingBottom: spacing.md,
  },
  head: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
});
