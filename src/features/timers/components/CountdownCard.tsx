import { type Countdown, endsAt } from "@social-clock/contract";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, Text } from "react-native-paper";

import { IconButton } from "../../../components/IconButton";
import { MemberAvatar } from "../../../components/MemberAvatar";
import { QuietText } from "../../../components/QuietText";
import { hasLeft } from "../../../core/ringing/selectors";
import {
  countdownsOf,
  mayManageIn,
  unsharedIdsOf,
} from "../../../core/sync/view";
import { localTime } from "../../../core/time/zones";
import { useCore } from "../../../hooks/useCore";
import { useAttempt } from "../../../hooks/useFeedback";
import { useFormat } from "../../../hooks/useFormat";
import { useSelector } from "../../../hooks/useSelector";
import { night, sunrise } from "../../../theme/colors";
import { radius, spacing } from "../../../theme/spacing";
import { useColors } from "../../../theme/theme";
import { GroupBadge } from "../../alarms/components/GroupBadge";
import { changeTimer, isReset, isRingSuppressed } from "../services/countdowns";
import { formatEndTime, formatTimerTitle } from "../services/timerText";
import { CountdownActions } from "./CountdownActions";
import { CountdownDigits } from "./CountdownDigits";
import { CountdownProgress } from "./CountdownProgress";
import { RoundProgress } from "./RoundProgress";

interface CountdownCardProps {
  id: string;
  /** Omits the group name, for screens that already show it. */
  inGroup?: boolean;
}

function CountdownCardContent({
  countdown,
  inGroup,
}: {
  countdown: Countdown;
  inGroup?: boolean;
}) {
  const { t } = useTranslation();
  const core = useCore();
  const colors = useColors();
  const format = useFormat();
  const attempt = useAttempt();
  const { id, groupId, startedBy } = countdown;
  const { groupName, starter, mayManage, left, suppressed, unshared, endTime } =
    useSelector((state) => {
      const group = groupId ? state.groups[groupId] : undefined;
      const { hour, minute } = localTime(
        core.time.wallFor(countdown, endsAt(countdown)),
        state.live.zone,
      );
      return {
        groupName: group?.group.name,
        starter: (startedBy && group?.members[startedBy]) || null,
        mayManage: mayManageIn(state, groupId, startedBy),
        left: hasLeft(state, id),
        suppressed: isRingSuppressed(core, state, countdown),
        unshared: unsharedIdsOf(state).has(id),
        endTime: { hour, minute },
      };
    });

  const title = formatTimerTitle(t, format, countdown);
  const paused = countdown.state === "paused";
  const ready = isReset(countdown);
  const action = paused ? "resume" : "pause";
  const status = [
    paused
      ? t(ready ? "timers.ready" : "timers.paused")
      : formatEndTime(t, format, countdown, endTime),
    suppressed && t("timers.wontRing"),
    unshared && t("timers.unshared"),
  ];

  return (
    <View
      style={[styles.card, { backgroundColor: colors.surface }]}
      testID="countdown"
    >
      <View style={styles.line}>
        <View style={styles.fill}>
          <Text variant="titleMedium">{title}</Text>
          <View style={styles.origin}>
            {groupName && !inGroup ? <GroupBadge name={groupName} /> : null}
            {starter && (
              <QuietText>
                {t("timers.startedBy", { name: starter.displayName })}
              </QuietText>
            )}
          </View>
        </View>
        {groupId && <MemberAvatar member={starter} size={32} />}
      </View>
      <View style={styles.line}>
        <View style={styles.fill}>
          <CountdownDigits
            countdown={countdown}
            size={countdown.durationSec < 3600 ? 52 : 38}
            color={paused || left ? colors.onSurfaceVariant : colors.onSurface}
          />
          <QuietText testID="countdown-status">
            {status.filter(Boolean).join(" · ")}
          </QuietText>
        </View>
        <View>
          <CountdownProgress
            countdown={countdown}
            inactive={paused || left}
            size={80}
          />
          <View style={styles.progressCenter}>
            {mayManage ? (
              <IconButton
                icon={paused ? "play" : "pause"}
                label={t("timers.actOn", {
                  action: t(`timers.actions.${ready ? "start" : action}`),
                  title,
                })}
                size={56}
                color={paused ? night : colors.onSurface}
                fill={paused ? sunrise : undefined}
                onPress={() => attempt(() => changeTimer(core, id, action))}
                testID={`countdown-${action}`}
              />
            ) : (
              <Icon
                source={paused ? "timer-sand-paused" : "timer-sand"}
                size={28}
                color={colors.outline}
              />
            )}
          </View>
        </View>
      </View>
      {countdown.rounds && <RoundProgress countdown={countdown} />}
      <CountdownActions
        countdown={countdown}
        title={title}
        mayManage={mayManage}
        hasLeft={left}
      />
    </View>
  );
}

export const CountdownCard = memo(function CountdownCardById({
  id,
  inGroup,
}: CountdownCardProps) {
  const countdown = useSelector((state) => countdownsOf(state)[id]);
  return countdown ? (
    <CountdownCardContent countdown={countdown} inGroup={inGroup} />
  ) : null;
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.base, borderRadius: radius.card },
  line: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  fill: { flex: 1 },
  origin: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
  },
  progressCenter: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
  },
});
