import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { titleOf } from "../../../core/ringing/texts";
import { useAnnouncement } from "../../../hooks/useAnnouncement";
import { useFormat } from "../../../hooks/useFormat";
import { useSelector } from "../../../hooks/useSelector";
import type { Occurrence } from "../../../models/Ledger";
import { darkColors } from "../../../theme/colors";
import { limitedFontScale } from "../../../theme/fonts";
import { spacing } from "../../../theme/spacing";
import { GroupBadge } from "../../alarms/components/GroupBadge";
import { formatRingStatus } from "../services/ringStatus";
import { AnswerList } from "./AnswerList";
import { RingDigits } from "./RingDigits";

const maxHeadlineLength = 20;

export function RingDetails({ ring }: { ring: Occurrence }) {
  const { t } = useTranslation();
  const format = useFormat();
  const zone = useSelector(({ live }) => live.zone);
  const groupName = useSelector(
    ({ groups }) => groups[ring.groupId ?? ""]?.group.name,
  );
  const title = titleOf(ring, t);
  const status = formatRingStatus({ t, format, zone }, ring);

  // The overlay is not a navigation event, so screen readers do not announce it by themselves.
  useAnnouncement(title);

  return (
    <View style={styles.details}>
      <RingDigits ring={ring} />
      <Text
        role="heading"
        variant={
          title.length > maxHeadlineLength ? "titleLarge" : "headlineMedium"
        }
        maxFontSizeMultiplier={limitedFontScale}
        style={styles.text}
        testID="ring-title"
      >
        {title}
      </Text>
      {status ? (
        <Text
          variant="titleMedium"
          style={[styles.text, styles.status]}
          testID="ring-status"
        >
          {status}
        </Text>
      ) : null}
      {groupName ? <GroupBadge name={groupName} /> : null}
      <AnswerList ring={ring} />
    </View>
  );
}

const styles = StyleSheet.create({
  details: {
    flexGrow: 1,
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
  },
  text: { alignSelf: "stretch", textAlign: "center" },
  status: { color: darkColors.primary },
});
