import type { Alarm } from "@social-clock/contract";

import { useCore } from "../../../hooks/useCore";
import { useToast } from "../../../hooks/useFeedback";
import { deleteAlarm } from "../services/alarms";
import type { FormatContext } from "../services/alarmText";
import { describeNextRing, getAlarmStatus } from "../services/status";

export function useAlarmToasts(formatContext: FormatContext) {
  const core = useCore();
  const showToast = useToast();
  return {
    showNextRing(alarmId: string) {
      const now = core.time.wall();
      const status = getAlarmStatus(core.store.get(), alarmId, now);
      if (status)
        showToast({
          text: describeNextRing({ ...formatContext, now }, status),
        });
    },
    async deleteWithUndo(alarm: Alarm) {
      const undo = await deleteAlarm(core, alarm);
      showToast({
        text: formatContext.t(
          alarm.groupId ? "alarms.deletedForEveryone" : "alarms.deleted",
        ),
        undo,
      });
    },
  };
}
