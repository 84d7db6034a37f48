import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Icon } from "react-native-paper";

import { Row } from "../../../components/Row";
import { Section } from "../../../components/Section";
import { type RecentRing, recentRings } from "../../../core/ringing/selectors";
import { titleOf } from "../../../core/ringing/texts";
import { useSelector } from "../../../hooks/useSelector";
import { useColors } from "../../../theme/theme";
import { useFormatContext } from "../../alarms/hooks/useFormatContext";
import { describeInstant } from "../../alarms/services/alarmText";
import { formatRingOutcome } from "../services/ringStatus";
import { ringIcons } from "./ringIcons";

const collapsedRowCount = 5;

function HistoryRow({ ring }: { ring: RecentRing }) {
  const colors = useColors();
  const formatContext = useFormatContext();
  const answeredBy = useSelector(
    ({ groups }) => groups[ring.groupId ?? ""]?.members[ring.by ?? ""] ?? null,
  );
  const icon =
    ring.state === "missed" ? (
      <Icon source="bell-alert-outline" size={24} color={colors.error} />
    ) : (
      ringIcons[ring.kind]
    );
  return (
    <Row
      title={`${describeInstant(formatContext, ring.dueAt)} · ${titleOf(ring, formatContext.t)}`}
      description={formatRingOutcome(formatContext, ring, answeredBy)}
      icon={icon}
      testID="recent-ring"
    />
  );
}

export function RingHistory() {
  const { t } = useTranslation();
  const rings = useSelector(recentRings);
  const [isExpanded, setExpanded] = useState(false);
  const visibleRings = isExpanded ? rings : rings.slice(0, collapsedRowCount);
  return (
    <Section title={t("ringing.check.history.title")}>
      {rings.length === 0 && (
        <Row
          title={t("ringing.check.history.empty")}
          description={t("ringing.check.history.emptyHint")}
          icon="history"
        />
      )}
      {visibleRings.map((ring) => (
        <HistoryRow key={ring.id} ring={ring} />
      ))}
      {visibleRings.length < rings.length && (
        <Row
          title={t("ringing.check.history.showAll", { total: rings.length })}
          icon="chevron-down"
          onPress={() => setExpanded(true)}
          testID="recent-rings-expand"
        />
      )}
    </Section>
  );
}
