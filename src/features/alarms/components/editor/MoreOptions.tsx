import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Icon } from "react-native-paper";

import { Row, SwitchRow } from "../../../../components/Row";
import { Section } from "../../../../components/Section";
import { useColors } from "../../../../theme/theme";
import type { DraftFieldProps } from "../../hooks/useAlarmForm";
import type { DraftOptions } from "../../services/draft";
import { MembersRow } from "./MembersRow";
import { PinnedZoneRows } from "./PinnedZoneRows";
import { ScheduleRows } from "./ScheduleRows";

function hasAdvancedOption(draft: DraftOptions): boolean {
  const isPinned = !draft.groupId && draft.zoneMode === "group";
  return Boolean(
    draft.date ||
    draft.rotation ||
    draft.memberIds ||
    !draft.enabled ||
    isPinned,
  );
}

/** The rarely used fields. They start collapsed unless the alarm uses one. */
export function MoreOptions(fieldProps: DraftFieldProps) {
  const { draft, onChange, disabled } = fieldProps;
  const { t } = useTranslation();
  const colors = useColors();
  const [isExpanded, setExpanded] = useState(() => hasAdvancedOption(draft));

  return (
    <Section>
      <Row
        icon="tune-variant"
        title={t("alarms.edit.more")}
        expanded={isExpanded}
        mark={
          <Icon
            source={isExpanded ? "chevron-up" : "chevron-down"}
            size={24}
            color={colors.onSurfaceVariant}
          />
        }
        onPress={() => setExpanded(!isExpanded)}
        testID="alarm-more"
      />
      {isExpanded && <ScheduleRows {...fieldProps} />}
      {isExpanded && !draft.groupId && <PinnedZoneRows {...fieldProps} />}
      {isExpanded && draft.groupId && (
        <>
          <MembersRow {...fieldProps} />
          <SwitchRow
            icon="bell-ring-outline"
            title={t("alarms.edit.enabled.title")}
            description={t("alarms.edit.enabled.description")}
            checked={draft.enabled}
            onChange={(enabled) => onChange({ enabled })}
            disabled={disabled}
            testID="alarm-enabled"
          />
        </>
      )}
    </Section>
  );
}
