import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { QuietText } from "../../../components/QuietText";
import type { RingAction } from "../../../core/platform/scheduler";
import { actionsFor } from "../../../core/ringing/occurrence";
import { useFormat } from "../../../hooks/useFormat";
import type { Occurrence } from "../../../models/Ledger";
import { limitedFontScale } from "../../../theme/fonts";
import { spacing } from "../../../theme/spacing";
import { RingButton } from "./RingButton";

interface RingActionsProps {
  ring: Occurrence;
  disabled: boolean;
  onAnswer(action: RingAction): void;
}

/** The key of the note that explains the scope of the "dismiss" action, if it needs one. */
function getNoteKey({ together, phase, kind, groupId }: Occurrence) {
  if (together) return "ringing.note.together";
  if (phase) return "ringing.note.rounds";
  return kind === "timer" && groupId ? "ringing.note.groupTimer" : null;
}

export function RingActions({ ring, disabled, onAnswer }: RingActionsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const actions = actionsFor(ring);
  const isAlarm = ring.kind === "alarm";
  const noteKey = getNoteKey(ring);
  const getButtonProps = (action: RingAction) => ({
    disabled,
    onPress: () => onAnswer(action),
    testID: `ring-${action}`,
  });

  return (
    <>
      {actions.includes("snooze") && (
        <RingButton
          {...getButtonProps("snooze")}
          label={t("rings.actions.snooze")}
          detail={format.duration(ring.snoozeMin * 60)}
          icon="alarm-snooze"
          variant="tonal"
        />
      )}
      {actions.includes("extend") && (
        <RingButton
          {...getButtonProps("extend")}
          label={t("rings.actions.extend")}
          detail={ring.groupId ? t("ringing.forEveryone") : undefined}
          icon="timer-sand"
          variant="tonal"
        />
      )}
      {actions.includes("up") && (
        <RingButton
          {...getButtonProps("up")}
          label={t("rings.actions.up")}
          icon="white-balance-sunny"
          variant="primary"
        />
      )}
      <View style={styles.dismiss}>
        <RingButton
          {...getButtonProps("dismiss")}
          label={t(isAlarm ? "rings.actions.dismiss" : "rings.actions.stop")}
          icon={isAlarm ? "alarm-off" : "stop"}
          variant={actions.includes("up") ? "outlined" : "primary"}
        />
        {noteKey && (
          <QuietText
            maxFontSizeMultiplier={limitedFontScale}
            style={styles.note}
            testID="ring-note"
          >
            {t(noteKey)}
          </QuietText>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  dismiss: { gap: spacing.sm },
  note: { textAlign: "center" },
});
