import { Button } from "../../../components/Button";
import { Callout } from "../../../components/Callout";
import { heldAlarms } from "../../../core/ringing/selectors";
import { titleOf } from "../../../core/ringing/texts";
import { useCore } from "../../../hooks/useCore";
import { useAttempt } from "../../../hooks/useFeedback";
import { useSelector } from "../../../hooks/useSelector";
import { useAlarmToasts } from "../hooks/useAlarmToasts";
import { useFormatContext } from "../hooks/useFormatContext";
import { describeInstant } from "../services/alarmText";

/** An accept-or-decline prompt for each alarm that another member set in the user's quiet hours. */
export function HeldAlarms() {
  const { ringing, time } = useCore();
  const attempt = useAttempt();
  const formatContext = useFormatContext();
  const { showNextRing } = useAlarmToasts(formatContext);
  const items = useSelector((state) =>
    heldAlarms(state, time.wall()).map((item) => ({
      ...item,
      group: state.groups[item.alarm.groupId ?? ""]?.group.name,
    })),
  );
  const { t } = formatContext;
  const answerRequest = (alarmId: string, isAccepted: boolean) =>
    attempt(async () => {
      await (isAccepted
        ? ringing.acceptHeld(alarmId)
        : ringing.declineHeld(alarmId));
      showNextRing(alarmId);
    });

  return items.map(({ alarm, offered, standing: armedRing, group }) => (
    <Callout
      key={alarm.id}
      tone="warning"
      icon="weather-night"
      title={t("alarms.held.title", {
        label: titleOf({ kind: "alarm", label: alarm.label }, t),
        when: describeInstant(formatContext, offered.dueAt),
      })}
      body={
        armedRing
          ? t("alarms.held.moved", {
              group,
              when: describeInstant(formatContext, armedRing.dueAt),
            })
          : t("alarms.held.created", { group })
      }
      testID="held-alarm"
    >
      <Button
        label={t("alarms.held.no")}
        onPress={() => answerRequest(alarm.id, false)}
        testID="held-no"
      />
      <Button
        label={t("alarms.held.yes")}
        onPress={() => answerRequest(alarm.id, true)}
        testID="held-yes"
      />
    </Callout>
  ));
}
