import { type Group, limits, printInviteCode } from "@social-clock/contract";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "../../../components/Button";
import { Dialog } from "../../../components/Dialog";
import { Digits, fixedDigitSize } from "../../../components/Digits";
import { QuietText } from "../../../components/QuietText";
import { useCore } from "../../../hooks/useCore";
import { useAttempt } from "../../../hooks/useFeedback";
import { radius, spacing } from "../../../theme/spacing";
import { useColors } from "../../../theme/theme";
import { shareInvitation } from "../services/membership";

interface InviteDialogProps {
  group: Group;
  memberCount: number;
  onClose(): void;
}

export function InviteDialog({
  group,
  memberCount,
  onClose,
}: InviteDialogProps) {
  const { t } = useTranslation();
  const core = useCore();
  const colors = useColors();
  const attempt = useAttempt();
  const full = memberCount >= limits.membersPerGroup;
  return (
    <Dialog
      title={t("groups.invite.code")}
      closeLabel={t("common.close")}
      onClose={onClose}
      actions={
        <Button
          kind="main"
          icon="share-variant"
          label={t("groups.invite.share")}
          onPress={() => attempt(() => shareInvitation(core, group))}
          testID="invite-share"
        />
      }
      testID="invite"
    >
      <View
        style={[styles.ticket, { backgroundColor: colors.primaryContainer }]}
      >
        <Digits
          selectable
          numberOfLines={2}
          size={fixedDigitSize}
          weight="medium"
          color={colors.onPrimaryContainer}
          style={styles.code}
          testID="invite-code"
        >
          {printInviteCode(group.inviteCode)}
        </Digits>
      </View>
      <QuietText>
        {full ? t("groups.invite.full", limits) : t("groups.invite.hint")}
      </QuietText>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  ticket: { paddingVertical: spacing.lg, borderRadius: radius.card },
  code: { textAlign: "center", letterSpacing: 1 },
});
