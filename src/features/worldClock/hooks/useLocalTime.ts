import { minuteMs } from "../../../core/time/dates";
import { type LocalTime, localTime } from "../../../core/time/zones";
import { useCore } from "../../../hooks/useCore";
import { useNow } from "../../../hooks/useNow";
import { useSelector } from "../../../hooks/useSelector";

/** The current time in `zone` and in the device's zone. Re-renders the caller once per minute. */
export function useLocalTime(zone?: string): {
  now: number;
  deviceTime: LocalTime;
  zoneTime: LocalTime;
} {
  // Selecting `steadyLead` forces a re-render when the user sets the wall clock.
  const { deviceZone } = useSelector(({ live, clockAnchor }) => ({
    deviceZone: live.zone,
    steadyLead: clockAnchor.steadyLead,
  }));
  const now = useNow(useCore().time.wall, { everyMs: minuteMs });
  return {
    now,
    deviceTime: localTime(now, deviceZone),
    zoneTime: localTime(now, zone ?? deviceZone),
  };
}
