import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, Text } from "react-native-paper";

import { MemberAvatar } from "../../../components/MemberAvatar";
import { QuietText } from "../../../components/QuietText";
import { useSelector } from "../../../hooks/useSelector";
import type { Occurrence } from "../../../models/Ledger";
import { darkColors } from "../../../theme/colors";
import { radius, spacing } from "../../../theme/spacing";
import { statusStyles } from "../../roster/components/statusStyles";
import {
  formatAnswer,
  formatMemberName,
  type MemberAnswer,
  selectAnswers,
} from "../services/answers";

const AnswerChip = memo((answer: MemberAnswer) => {
  const { t } = useTranslation();
  const { icon, color } =
    statusStyles[answer.action === "up" ? "up" : "stopped"];
  return (
    <View
      accessible
      role="listitem"
      aria-label={formatAnswer(t, answer)}
      style={styles.chip}
      testID="ring-answer"
    >
      <MemberAvatar member={answer.member} size={28} />
      <Text variant="labelLarge" numberOfLines={1} style={styles.name}>
        {formatMemberName(t, answer.member)}
      </Text>
      <Icon source={icon} size={18} color={darkColors[color]} />
    </View>
  );
});

/** The members who have already answered a shared alarm's occurrence. */
export function AnswerList({ ring }: { ring: Occurrence }) {
  const { t } = useTranslation();
  const answers = useSelector((state) => selectAnswers(state, ring));
  if (answers.length === 0) return null;
  return (
    <>
      <QuietText style={styles.count} testID="ring-answer-count">
        {t("ringing.answerCount", { count: answers.length })}
      </QuietText>
      <View role="list" style={styles.list}>
        {answers.map((answer) => (
          <AnswerChip key={answer.profileId} {...answer} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  count: { marginTop: spacing.base, textAlign: "center" },
  list: {
    alignSelf: "stretch",
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: spacing.sm,
  },
  chip: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    padding: spacing.xs,
    paddingRight: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: darkColors.surface,
  },
  name: { flexShrink: 1 },
});
