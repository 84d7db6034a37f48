import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "../../../components/Button";
import { useCore } from "../../../hooks/useCore";
import { useToast } from "../../../hooks/useFeedback";
import { useSelector } from "../../../hooks/useSelector";
import { radius, spacing } from "../../../theme/spacing";
import {
  getStopwatchStatus,
  recordLap,
  resetStopwatch,
  startStopwatch,
  stopStopwatch,
} from "../services/stopwatch";

const actionsByStatus = {
  cleared: { primary: "start", secondary: "lap" },
  running: { primary: "stop", secondary: "lap" },
  stopped: { primary: "resume", secondary: "reset" },
} as const;

export function StopwatchControls() {
  const { t } = useTranslation();
  const core = useCore();
  const toast = useToast();
  const status = useSelector((state) => getStopwatchStatus(state.stopwatch));
  const { primary, secondary } = actionsByStatus[status];

  function resetWithUndo() {
    toast({ text: t("stopwatch.wasReset"), undo: resetStopwatch(core) });
  }

  return (
    <View style={styles.controls}>
      <Button
        kind="tonal"
        label={t(`stopwatch.actions.${secondary}`)}
        disabled={status === "cleared"}
        onPress={secondary === "lap" ? () => recordLap(core) : resetWithUndo}
        style={styles.button}
        testID={`stopwatch-${secondary}`}
      />
      <Button
        kind="main"
        label={t(`stopwatch.actions.${primary}`)}
        onPress={() =>
          primary === "stop" ? stopStopwatch(core) : startStopwatch(core)
        }
        style={styles.button}
        testID={`stopwatch-${primary}`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  button: {
    flexGrow: 1,
    minWidth: "48%",
    minHeight: 64,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
  },
});
