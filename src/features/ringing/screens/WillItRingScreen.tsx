import { useTranslation } from "react-i18next";
import { Icon } from "react-native-paper";

import { Callout } from "../../../components/Callout";
import { Screen } from "../../../components/Screen";
import { Section } from "../../../components/Section";
import { useSelector } from "../../../hooks/useSelector";
import { useColors } from "../../../theme/theme";
import { ConditionRow } from "../components/ConditionRow";
import { PlatformLimits } from "../components/PlatformLimits";
import { RingHistory } from "../components/RingHistory";
import { TestRing } from "../components/TestRing";
import { useSchedulerStatus } from "../hooks/useSchedulerStatus";
import { type SchedulerStatus, selectConditions } from "../services/conditions";

interface ResultCardProps extends Pick<SchedulerStatus, "rungBy"> {
  unmetCount: number;
}

function ResultCard({ unmetCount, rungBy }: ResultCardProps) {
  const { t } = useTranslation();
  const colors = useColors();
  return unmetCount > 0 ? (
    <Callout
      tone="error"
      icon="alert"
      title={t("ringing.check.blocked.title")}
      body={t("ringing.check.blocked.body", { count: unmetCount })}
      testID="ring-check-result"
    />
  ) : (
    <Callout
      icon={<Icon source="alarm-check" size={40} color={colors.good} />}
      title={t("ringing.check.ready.title")}
      body={t(
        rungBy === "notification"
          ? "ringing.check.ready.unlessSilent"
          : "ringing.check.ready.body",
      )}
      testID="ring-check-result"
    />
  );
}

export function WillItRingScreen() {
  const { t } = useTranslation();
  const status = useSchedulerStatus();
  const conditions = useSelector((state) =>
    status ? selectConditions(state, status) : [],
  );
  return (
    <Screen title={t("ringing.check.title")} testID="will-it-ring">
      {status && (
        <>
          <ResultCard
            unmetCount={conditions.filter(({ isMet }) => !isMet).length}
            rungBy={status.rungBy}
          />
          <TestRing />
          <Section title={t("ringing.check.conditions")}>
            {conditions.map((condition) => (
              <ConditionRow key={condition.name} {...condition} />
            ))}
          </Section>
          <RingHistory />
          <PlatformLimits rungBy={status.rungBy} />
        </>
      )}
    </Screen>
  );
}
