import { minuteMs } from "../../../core/time/dates";
import { useCore } from "../../../hooks/useCore";
import { useNow } from "../../../hooks/useNow";
import { useSelector } from "../../../hooks/useSelector";
import { type Roster, selectRoster } from "../services/roster";

/** Re-renders each minute, because reports expire and rings fall due with no change of state. */
export function useRoster(alarmId: string): Roster | null {
  const { time } = useCore();
  useNow(time.server, { everyMs: minuteMs });
  return useSelector((state) => selectRoster(state, alarmId, time.server()));
}
