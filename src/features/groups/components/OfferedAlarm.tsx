import type { Alarm } from "@social-clock/contract";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Switch } from "../../../components/Switch";
import { useFormat } from "../../../hooks/useFormat";
import {
  AlarmSummary,
  alarmSummaryStyles,
} from "../../alarms/components/AlarmSummary";
import { StatusLine } from "../../alarms/components/StatusLine";
import type { AlarmDescription } from "../../alarms/services/alarmText";

interface OfferedAlarmProps {
  alarm: Alarm;
  description: AlarmDescription;
  checked: boolean;
  onChange(checked: boolean): void;
}

/** An alarm in the join preview. `description` is in the device's zone. */
export function OfferedAlarm({
  alarm,
  description,
  checked,
  onChange,
}: OfferedAlarmProps) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View style={alarmSummaryStyles.container} testID="offered-alarm">
      <AlarmSummary
        description={description}
        label={alarm.label}
        groupName={null}
        dimmed={!checked || !alarm.enabled}
      />
      {!alarm.enabled && (
        <StatusLine icon="alarm-off" text={t("groups.join.off")} />
      )}
      <Switch
        label={t("groups.join.ringsForMe", {
          alarm: `${format.time(description.time)} ${alarm.label}`.trim(),
        })}
        checked={checked}
        onChange={onChange}
        style={alarmSummaryStyles.switch}
        testID="offered-switch"
      />
    </View>
  );
}
