import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "../../../components/Button";
import { QuietText } from "../../../components/QuietText";
import { pendingTestRing } from "../../../core/ringing/selectors";
import { useAnnouncement } from "../../../hooks/useAnnouncement";
import { useCore } from "../../../hooks/useCore";
import { useNow } from "../../../hooks/useNow";
import { useSelector } from "../../../hooks/useSelector";

/** Schedules a test ring, and counts down to it. */
export function TestRing() {
  const { t } = useTranslation();
  const { ringing, time } = useCore();
  const dueAt = useSelector(pendingTestRing);
  const isPending = dueAt !== null;
  const now = useNow(time.wall, {
    everyMs: isPending ? 1000 : null,
    from: dueAt ?? 0,
  });
  const label = isPending
    ? t("ringing.check.test.pending", {
        seconds: Math.max(1, Math.ceil((dueAt - now) / 1000)),
      })
    : t("ringing.check.test.start");
  const hint = isPending ? t("ringing.check.test.lockHint") : undefined;
  useAnnouncement(hint);

  return (
    <>
      <Button
        label={label}
        kind="main"
        icon="bell-ring-outline"
        busy={isPending}
        onPress={ringing.testRing}
        testID="test-ring"
      />
      {hint && <QuietText style={styles.hint}>{hint}</QuietText>}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { textAlign: "center" },
});
