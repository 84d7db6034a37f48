import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";

import { MemberAvatar } from "../../../components/MemberAvatar";
import { titleOf } from "../../../core/ringing/texts";
import { useAnnouncement } from "../../../hooks/useAnnouncement";
import { useCore } from "../../../hooks/useCore";
import { darkColors } from "../../../theme/colors";
import { GroupBadge } from "../../alarms/components/GroupBadge";
import { closeNotices } from "../../alarms/services/notices";
import { RingButton } from "../components/RingButton";
import { RingLayout } from "../components/RingLayout";
import { formatAnswer, type RemoteAnswer } from "../services/answers";

interface RemoteAnswerScreenProps {
  answer: RemoteAnswer;
  onClose(): void;
}

/** Counted from the end of the ring. After this timeout, the notice on the Alarms tab remains. */
const autoCloseMs = 60_000;

/** Follows the ringing screen when another member's answer ended a "together" alarm. */
export function RemoteAnswerScreen({
  answer,
  onClose,
}: RemoteAnswerScreenProps) {
  const { t } = useTranslation();
  const core = useCore();
  const { ring, member, groupName, notice } = answer;
  const title = formatAnswer(t, answer);
  useAnnouncement(title);

  useEffect(() => {
    const delayMs = Math.max(0, ring.at + autoCloseMs - core.time.steady());
    return core.services.clock.after(delayMs, onClose);
  }, [core, ring.at, onClose]);

  function acknowledgeAnswer() {
    closeNotices(core, [notice]);
    onClose();
  }

  return (
    <RingLayout
      actions={
        <RingButton
          label={t("common.close")}
          icon="check"
          variant="primary"
          onPress={acknowledgeAnswer}
          testID="remote-answer-close"
        />
      }
      testID="remote-answer"
    >
      <MemberAvatar member={member} size={112} />
      <Text role="heading" variant="headlineMedium" style={styles.text}>
        {title}
      </Text>
      <Text variant="bodyLarge" style={[styles.text, styles.body]}>
        {t("ringing.stoppedForEveryone", { label: titleOf(ring, t) })}
      </Text>
      <GroupBadge name={groupName} />
    </RingLayout>
  );
}

const styles = StyleSheet.create({
  text: { alignSelf: "stretch", textAlign: "center" },
  body: { color: darkColors.onSurfaceVariant },
});
