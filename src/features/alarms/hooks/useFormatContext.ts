import { minuteMs } from "../../../core/time/dates";
import { useCore } from "../../../hooks/useCore";
import { useFormat } from "../../../hooks/useFormat";
import { useNow } from "../../../hooks/useNow";
import { useSelector } from "../../../hooks/useSelector";
import type { FormatContext } from "../services/alarmText";

/** Re-renders the caller every minute, which updates `now` for relative texts such as "Tomorrow". */
export function useFormatContext(): FormatContext {
  // `useTranslation` copies the i18n instance on each mount. `useFormat` already re-renders on a locale change.
  const { i18n, time } = useCore();
  const format = useFormat();
  const now = useNow(time.wall, { everyMs: minuteMs });
  const phone = useSelector(({ live }) => ({
    zone: live.zone,
    firstWeekday: live.firstWeekday,
  }));
  return { t: i18n.t, format, now, ...phone };
}
