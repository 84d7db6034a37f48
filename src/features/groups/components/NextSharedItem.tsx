import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "react-native-paper";

import { Digits } from "../../../components/Digits";
import { QuietText } from "../../../components/QuietText";
import { countdownsOf } from "../../../core/sync/view";
import { useSelector } from "../../../hooks/useSelector";
import { spacing } from "../../../theme/spacing";
import { useColors } from "../../../theme/theme";
import { useFormatContext } from "../../alarms/hooks/useFormatContext";
import { describeInstant } from "../../alarms/services/alarmText";
import { CountdownDigits } from "../../timers/components/CountdownDigits";
import { useCountdownIds } from "../../timers/hooks/useCountdownIds";
import { nextSharedRing } from "../services/overview";

interface ItemProps {
  icon: string;
  label: string;
  children: ReactNode;
}

function Item({ icon, label, children }: ItemProps) {
  return (
    <View style={styles.item}>
      <Icon source={icon} size={24} color={useColors().primary} />
      <View style={styles.text}>
        {children}
        {label ? <QuietText numberOfLines={2}>{label}</QuietText> : null}
      </View>
    </View>
  );
}

/** The group's first running countdown, and its next alarm on this phone. */
export function NextSharedItem({ groupId }: { groupId: string }) {
  const { t } = useTranslation();
  const formatContext = useFormatContext();
  const [countdownId = ""] = useCountdownIds(groupId);
  const countdown = useSelector((state) => countdownsOf(state)[countdownId]);
  const ring = useSelector((state) =>
    nextSharedRing(state, groupId, formatContext.now),
  );

  if (!countdown && !ring)
    return <QuietText>{t("groups.list.nothingNext")}</QuietText>;
  return (
    <>
      {countdown && (
        <Item
          icon={
            countdown.state === "paused" ? "timer-sand-paused" : "timer-sand"
          }
          label={countdown.label}
        >
          <CountdownDigits countdown={countdown} size={24} />
        </Item>
      )}
      {ring && (
        <Item icon="alarm" label={ring.label}>
          <Digits size={24} numberOfLines={3}>
            {describeInstant(formatContext, ring.dueAt)}
          </Digits>
        </Item>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1, alignItems: "flex-start" },
});
