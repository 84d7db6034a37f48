import { minuteMs } from "../../../core/time/dates";
import { type LocalTime, localTime } from "../../../core/time/zones";
import { useCore } from "../../../hooks/useCore";
import { useNow } from "../../../hooks/useNow";
import { useSelector } from "../../../hooks/useSelector";

/** The time in a zone and on this phone. The component renders again each minute. */
export function useLocalTime(zone?: string): {
  here: LocalTime;
  there: LocalTime;
} {
  // The anchor moves when the phone's clock is set, which cannot wait for the next minute.
  const { home } = useSelector(({ live, clockAnchor }) => ({
    home: live.zone,
    lead: clockAnchor.steadyLead,
  }));
  const now = useNow(useCore().time.wall, { everyMs: minuteMs });
  return { here: localTime(now, home), there: localTime(now, zone ?? home) };
}
