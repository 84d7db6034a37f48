import { useTranslation } from "react-i18next";

import { Button } from "../../../components/Button";
import { Callout } from "../../../components/Callout";
import { useTask } from "../../../hooks/useFeedback";
import { useUnlock } from "../hooks/useUnlock";

export function UnlockPrompt() {
  const { t } = useTranslation();
  const { paid, owned, buyLabel, purchase, restore } = useUnlock();
  const buying = useTask();
  const restoring = useTask();

  if (paid)
    return (
      <Callout
        icon="progress-clock"
        title={t("profile.supporter.paid")}
        body={t("profile.supporter.outcomes.later")}
      />
    );
  return (
    <Callout
      icon="heart-outline"
      title={t("profile.supporter.prompt")}
      body={t("profile.supporter.pitch")}
      testID="unlock-prompt"
    >
      <Button
        label={t("profile.supporter.restore")}
        busy={restoring.busy}
        onPress={() => restoring.run(restore)}
        testID="unlock-restore"
      />
      {!owned && (
        <Button
          label={buyLabel}
          busy={buying.busy}
          onPress={() => buying.run(purchase)}
          testID="unlock-purchase"
        />
      )}
    </Callout>
  );
}
