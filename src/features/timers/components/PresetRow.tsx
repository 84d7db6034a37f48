import { useNavigation } from "@react-navigation/native";
import type { TimerPreset } from "@social-clock/contract";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "../../../components/Button";
import { IconButton } from "../../../components/IconButton";
import { Row } from "../../../components/Row";
import { presetsOf, unsharedIdsOf } from "../../../core/sync/view";
import { useCore } from "../../../hooks/useCore";
import { useTask, useToast } from "../../../hooks/useFeedback";
import { useFormat } from "../../../hooks/useFormat";
import { useSelector } from "../../../hooks/useSelector";
import { spacing } from "../../../theme/spacing";
import { useColors } from "../../../theme/theme";
import { startTimer } from "../services/countdowns";
import { formatTimerDuration, formatTimerTitle } from "../services/timerText";

interface PresetRowProps {
  id: string;
  /** Omits the group name, for screens that already show it. */
  inGroup?: boolean;
  onStarted?(): void;
}

export function PresetRow({ id, inGroup, onStarted }: PresetRowProps) {
  const { t } = useTranslation();
  const core = useCore();
  const colors = useColors();
  const format = useFormat();
  const navigation = useNavigation();
  const toast = useToast();
  const { run } = useTask();
  const preset = useSelector((state) => presetsOf(state)[id]);
  const unshared = useSelector((state) => unsharedIdsOf(state).has(id));
  const groupName = useSelector(
    ({ groups }) => preset?.groupId && groups[preset.groupId]?.group.name,
  );
  if (!preset) return null;

  const startPreset = (timer: TimerPreset) =>
    run(async () => {
      const { joined } = await startTimer(core, timer, {
        presetId: id,
        groupId: timer.groupId,
      });
      if (joined) toast({ text: t("timers.joined") });
      onStarted?.();
    });

  const title = formatTimerTitle(t, format, preset);
  const action = t(
    preset.groupId ? "timers.actions.startForGroup" : "timers.actions.start",
  );
  const spokenLabel = t("timers.actOn", { action, title });
  const details = [
    (preset.label || preset.rounds) && formatTimerDuration(t, format, preset),
    !inGroup && groupName,
    unshared && t("timers.unshared"),
  ];

  return (
    <View testID="preset">
      <Row
        title={title}
        description={details.filter(Boolean).join(" · ")}
        icon={preset.rounds ? "repeat" : "timer-sand"}
        onPress={() => navigation.navigate("TimerEdit", { presetId: id })}
        testID="preset-open"
        controls={
          !preset.groupId && (
            <View style={styles.start}>
              <IconButton
                icon="play"
                label={spokenLabel}
                color={colors.onSecondaryContainer}
                fill={colors.secondaryContainer}
                onPress={() => startPreset(preset)}
                testID="preset-start"
              />
            </View>
          )
        }
      />
      {preset.groupId && (
        <View style={styles.startForGroup}>
          <Button
            kind="tonal"
            icon="play"
            label={action}
            spokenLabel={spokenLabel}
            onPress={() => startPreset(preset)}
            testID="preset-start"
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  start: { marginVertical: spacing.md, marginRight: spacing.xs },
  startForGroup: { alignItems: "flex-end", padding: spacing.md, paddingTop: 0 },
});
