import { changeCountdown, type Countdown } from "@social-clock/contract";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "../../../components/Button";
import { IconButton } from "../../../components/IconButton";
import { useCore } from "../../../hooks/useCore";
import { useAttempt, useConfirm, useToast } from "../../../hooks/useFeedback";
import { spacing } from "../../../theme/spacing";
import {
  canReset,
  changeTimer,
  deleteTimer,
  resetTimer,
} from "../services/countdowns";

interface CountdownActionsProps {
  countdown: Countdown;
  title: string;
  mayManage: boolean;
  hasLeft: boolean;
}

type Action =
  "extend" | "reset" | "cancel" | "cancelForAll" | "leave" | "rejoin";

export function CountdownActions({
  countdown,
  title,
  mayManage,
  hasLeft,
}: CountdownActionsProps) {
  const { t } = useTranslation();
  const core = useCore();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const toast = useToast();
  const { id, groupId } = countdown;

  const handlers: Record<Action, () => unknown> = {
    extend: () =>
      changeCountdown(countdown, "extend", core.time.nowFor(countdown))
        ? changeTimer(core, id, "extend")
        : toast({ text: t("timers.errors.tooLong") }),
    reset: async () =>
      toast({ text: t("timers.wasReset"), undo: await resetTimer(core, id) }),
    cancel: async () =>
      toast({ text: t("timers.deleted"), undo: await deleteTimer(core, id) }),
    async cancelForAll() {
      const confirmed = await confirm({
        title: t("timers.cancelQuestion.title"),
        body: t("timers.cancelQuestion.body", { title }),
        confirm: t("timers.actions.cancelForAll"),
        cancel: t("timers.cancelQuestion.keep"),
        destructive: true,
      });
      if (confirmed) await changeTimer(core, id, "cancel");
    },
    leave: () => core.ringing.leaveCountdown(id),
    rejoin: () => core.ringing.rejoinCountdown(id),
  };

  function renderAction(action: Action, icon?: string) {
    const label = t(`timers.actions.${action}`);
    const spokenLabel = t("timers.actOn", { action: label, title });
    const buttonProps = {
      onPress: () => attempt(handlers[action]),
      // A second reset would replace the undo of the first.
      disabled: action === "reset" && !canReset(countdown),
      testID: `countdown-${action}`,
    };
    return icon ? (
      <IconButton {...buttonProps} icon={icon} label={spokenLabel} />
    ) : (
      <Button
        {...buttonProps}
        kind={action === "extend" ? "tonal" : "text"}
        label={label}
        spokenLabel={spokenLabel}
      />
    );
  }

  return (
    <View style={styles.actions}>
      {mayManage && renderAction("extend")}
      <View style={styles.end}>
        {groupId
          ? renderAction(hasLeft ? "rejoin" : "leave")
          : renderAction("reset", "restore")}
        {mayManage &&
          (groupId
            ? renderAction("cancelForAll", "close")
            : renderAction("cancel", "delete-outline"))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    marginTop: spacing.xs,
  },
  end: {
    flexDirection: "row",
    alignItems: "center",
    marginLeft: "auto",
    marginRight: -spacing.sm,
  },
});
