import { useTranslation } from "react-i18next";

import { minuteMs } from "../../../core/time/dates";
import { useCore } from "../../../hooks/useCore";
import { useFormat } from "../../../hooks/useFormat";
import { useNow } from "../../../hooks/useNow";
import { useSelector } from "../../../hooks/useSelector";
import type { FormatContext } from "../services/alarmText";

/** Re-renders the caller every minute, which updates `now` for relative texts such as "Tomorrow". */
export function useFormatContext(): FormatContext {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow(useCore().time.wall, { everyMs: minuteMs });
  const phone = useSelector(({ live }) => ({
    zone: live.zone,
    firstWeekday: live.firstWeekday,
  }));
  return { t, format, now, ...phone };
}
