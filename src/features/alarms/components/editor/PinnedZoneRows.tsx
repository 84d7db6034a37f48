import { alarmZone } from "@social-clock/contract";
import { useTranslation } from "react-i18next";

import { SwitchRow } from "../../../../components/Row";
import { useSelector } from "../../../../hooks/useSelector";
import { ZoneRow } from "../../../worldClock/components/ZoneRow";
import type { DraftFieldProps } from "../../hooks/useAlarmForm";

/** A personal alarm is pinned with `zoneMode` "group" and a `groupZone`. */
export function PinnedZoneRows({ draft, onChange }: DraftFieldProps) {
  const { t } = useTranslation();
  const deviceZone = useSelector(({ live }) => live.zone);
  const isPinned = draft.zoneMode === "group";
  return (
    <>
      <SwitchRow
        icon="pin-outline"
        title={t("alarms.edit.pinZone.title")}
        description={t("alarms.edit.pinZone.description")}
        checked={isPinned}
        onChange={(checked) =>
          onChange(
            checked
              ? { zoneMode: "group", groupZone: deviceZone }
              : { zoneMode: "local", groupZone: null },
          )
        }
        testID="alarm-pin-zone"
      />
      {isPinned && (
        <ZoneRow
          value={alarmZone(draft, deviceZone)}
          onChange={(groupZone) => onChange({ groupZone })}
        />
      )}
    </>
  );
}
