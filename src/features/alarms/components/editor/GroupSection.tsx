import { alarmZone } from "@social-clock/contract";

import { ChoiceRow } from "../../../../components/ChoiceRow";
import { Section } from "../../../../components/Section";
import { mayEditIn } from "../../../../core/sync/view";
import { useSelector } from "../../../../hooks/useSelector";
import { GroupRow } from "../../../groups/components/GroupRow";
import { ZoneRow } from "../../../worldClock/components/ZoneRow";
import type { DraftFieldProps } from "../../hooks/useAlarmForm";
import { useFormatContext } from "../../hooks/useFormatContext";
import { moveDraftToGroup } from "../../services/draft";

const zoneModes = ["local", "group"] as const;
const responseModes = ["individual", "together"] as const;

/** Renders nothing for a personal alarm when the user may edit in no group. */
export function GroupSection({ draft, onChange, disabled }: DraftFieldProps) {
  const { t, format, zone } = useFormatContext();
  const hasEditableGroup = useSelector((state) =>
    Object.keys(state.groups).some((groupId) => mayEditIn(state, groupId)),
  );
  if (!draft.groupId && !hasEditableGroup) return null;

  return (
    <Section>
      <GroupRow
        value={draft.groupId}
        onChange={(groupId) => onChange(moveDraftToGroup(draft, groupId))}
        disabled={disabled}
      />
      {draft.groupId && (
        <>
          <ChoiceRow
            icon="earth"
            title={t("alarms.edit.zoneMode.title")}
            value={draft.zoneMode}
            options={zoneModes.map((value) => ({
              value,
              label: t(`alarms.edit.zoneMode.${value}.label`),
              description: t(`alarms.edit.zoneMode.${value}.description`, {
                time: format.time(draft),
              }),
            }))}
            onChange={(zoneMode) =>
              onChange({
                zoneMode,
                groupZone: zoneMode === "group" ? alarmZone(draft, zone) : null,
              })
            }
            disabled={disabled}
            testID="zone-mode"
          />
          {draft.zoneMode === "group" && (
            <ZoneRow
              value={alarmZone(draft, zone)}
              onChange={(groupZone) => onChange({ groupZone })}
              disabled={disabled}
            />
          )}
          <ChoiceRow
            icon="hand-wave-outline"
            title={t("alarms.edit.responseMode.title")}
            value={draft.responseMode}
            options={responseModes.map((value) => ({
              value,
              label: t(`alarms.edit.responseMode.${value}.label`),
              description: t(`alarms.edit.responseMode.${value}.description`),
            }))}
            onChange={(responseMode) => onChange({ responseMode })}
            disabled={disabled}
            testID="response-mode"
          />
        </>
      )}
    </Section>
  );
}
