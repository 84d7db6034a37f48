import { useTranslation } from "react-i18next";

import { Row } from "../../../components/Row";
import { Section } from "../../../components/Section";
import { TaskRow } from "../../../components/TaskRow";
import { useSelector } from "../../../hooks/useSelector";
import { useUnlock } from "../hooks/useUnlock";
import { isSupporter } from "../services/purchase";

function Offer() {
  const { t } = useTranslation();
  const { paid, owned, buyLabel, purchase, restore } = useUnlock();
  if (paid)
    return (
      <Row
        icon="progress-clock"
        title={t("profile.supporter.paid")}
        description={t("profile.supporter.outcomes.later")}
        testID="supporter-paid"
      />
    );
  return (
    <>
      {!owned && (
        <TaskRow
          icon="heart-outline"
          title={buyLabel}
          description={t("profile.supporter.pitch")}
          task={purchase}
          testID="supporter-purchase"
        />
      )}
      <TaskRow
        icon="restore"
        title={t("profile.supporter.restore")}
        description={t("profile.supporter.restoreHint")}
        task={restore}
        testID="supporter-restore"
      />
    </>
  );
}

export function SupporterSection() {
  const { t } = useTranslation();
  const supporter = useSelector(isSupporter);
  return (
    <Section title={t("profile.supporter.title")}>
      {supporter ? (
        <Row
          icon="heart"
          title={t("profile.supporter.thanks")}
          description={t("profile.supporter.thanksHint")}
          testID="supporter-thanks"
        />
      ) : (
        <Offer />
      )}
    </Section>
  );
}
