import { useDeferredValue } from "react";
import { useTranslation } from "react-i18next";

import { RefreshButton } from "../../../components/RefreshButton";
import { Screen } from "../../../components/Screen";
import { alarmsOf } from "../../../core/sync/view";
import { useSelector } from "../../../hooks/useSelector";
import type { ScreenProps } from "../../../models/routes";
import { AlarmNotFound } from "../../alarms/components/AlarmNotFound";
import { RosterList } from "../components/RosterList";
import { useRoster } from "../hooks/useRoster";

export function RosterScreen({ route }: ScreenProps<"Roster">) {
  const { alarmId } = route.params;
  const { t } = useTranslation();
  // Responses arrive in a burst at ring time. Deferring lets the list skip the intermediate states.
  const roster = useDeferredValue(useRoster(alarmId));
  const alarm = useSelector((state) => alarmsOf(state)[alarmId]);
  if (!roster || !alarm) return <AlarmNotFound title={t("roster.title")} />;

  return (
    <Screen
      title={t("roster.title")}
      actions={<RefreshButton />}
      scroll={false}
      testID="roster-screen"
    >
      <RosterList alarm={alarm} roster={roster} />
    </Screen>
  );
}
