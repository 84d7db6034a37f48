import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { Icon } from "react-native-paper";

import { Button } from "../../../components/Button";
import { Row } from "../../../components/Row";
import { useCore } from "../../../hooks/useCore";
import { useTask } from "../../../hooks/useFeedback";
import { useSelector } from "../../../hooks/useSelector";
import { spacing } from "../../../theme/spacing";
import { useColors } from "../../../theme/theme";
import { useFormatContext } from "../../alarms/hooks/useFormatContext";
import { describeInstant } from "../../alarms/services/alarmText";
import { type Condition, selectNextAlarmTime } from "../services/conditions";

export function ConditionRow({ name, isMet }: Condition) {
  const core = useCore();
  const colors = useColors();
  const navigation = useNavigation();
  const formatContext = useFormatContext();
  const { busy, run } = useTask();
  const volume = useSelector(({ settings }) => settings.volume);
  const nextAlarmTime = useSelector(selectNextAlarmTime);
  const { t } = formatContext;

  function formatDescription() {
    if (!isMet) return t(`ringing.condition.${name}.unmet`);
    if (name !== "schedule")
      return t(`ringing.condition.${name}.met`, { volume });
    return nextAlarmTime === null
      ? t("ringing.condition.schedule.none")
      : t("ringing.condition.schedule.met", {
          time: describeInstant(formatContext, nextAlarmTime),
        });
  }

  function fixCondition() {
    if (name === "volume")
      return navigation.navigate("Settings", undefined, { pop: true });
    if (name === "schedule") return core.handle({ type: "changed" });
    return core.services.permissions.openSettings(name);
  }

  return (
    <View testID={`condition-${name}`}>
      <Row
        title={t(`ringing.condition.${name}.title`)}
        description={formatDescription()}
        icon={
          <Icon
            source={isMet ? "check-circle" : "alert"}
            size={24}
            color={isMet ? colors.good : colors.error}
          />
        }
      />
      {!isMet && (
        <View style={styles.remedy}>
          <Button
            label={t(`ringing.remedy.${name}`)}
            kind="tonal"
            busy={busy}
            onPress={() => run(fixCondition)}
            testID={`remedy-${name}`}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  remedy: {
    alignItems: "flex-end",
    paddingHorizontal: spacing.base,
    paddingBottom: spacing.md,
  },
});
