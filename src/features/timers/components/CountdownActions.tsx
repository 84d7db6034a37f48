import { changeCountdown, type Countdown } from "@social-clock/contract";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "../../../components/Button";
import { IconButton } from "../../../components/IconButton";
import { useCore } from "../../../hooks/useCore";
import { useAttempt, useConfirm, useToast } from "../../../hooks/useFeedback";
import { spacing } from "../../../theme/spacing";
import { changeTimer, discardTimer, resetTimer } from "../services/countdowns";

interface CountdownActionsProps {
  countdown: Countdown;
  title: string;
  mayManage: boolean;
  left: boolean;
}

type Action =
  "extend" | "reset" | "cancel" | "cancelForAll" | "leave" | "rejoin";

export function CountdownActions({
  countdown,
  title,
  mayManage,
  left,
}: CountdownActionsProps) {
  const { t } = useTranslation();
  const core = useCore();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const toast = useToast();
  const { id, groupId } = countdown;

  const perform: Record<Action, () => unknown> = {
    extend: () =>
      changeCountdown(countdown, "extend", core.time.nowFor(countdown))
        ? changeTimer(core, id, "extend")
        : toast({ text: t("timers.faults.tooLong") }),
    reset: () => resetTimer(core, id),
    cancel: async () =>
      toast({ text: t("timers.deleted"), undo: await discardTimer(core, id) }),
    async cancelForAll() {
      const sure = await confirm({
        title: t("timers.cancelQuestion.title"),
        body: t("timers.cancelQuestion.body", { title }),
        confirm: t("timers.actions.cancelForAll"),
        cancel: t("timers.cancelQuestion.keep"),
        destructive: true,
      });
      if (sure) await changeTimer(core, id, "cancel");
    },
    leave: () => core.ringing.leaveCountdown(id),
    rejoin: () => core.ringing.rejoinCountdown(id),
  };

  function control(action: Action, icon?: string) {
    const label = t(`timers.actions.${action}`);
    const spoken = t("timers.actOn", { action: label, title });
    const press = {
      onPress: () => attempt(perform[action]),
      testID: `countdown-${action}`,
    };
    return icon ? (
      <IconButton {...press} icon={icon} label={spoken} />
    ) : (
      <Button
        {...press}
        kind={action === "extend" ? "tonal" : "text"}
        label={label}
        spokenLabel={spoken}
      />
    );
  }

  return (
    <View style={styles.actions}>
      {mayManage && control("extend")}
      <View style={styles.end}>
        {groupId
          ? control(left ? "rejoin" : "leave")
          : control("reset", "restore")}
        {mayManage &&
          (groupId
            ? control("cancelForAll", "close")
            : control("cancel", "delete-outline"))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    marginTop: spacing.sm,
  },
  end: {
    flexDirection: "row",
    alignItems: "center",
    marginLeft: "auto",
    marginRight: -spacing.sm,
  },
});
