import { useTranslation } from "react-i18next";
import { useTheme } from "react-native-paper";

import type { TimePickerProps } from "../core/platform/services";
import { ringingNow } from "../core/ringing/selectors";
import { uses24h } from "../core/time/format";
import { useCore } from "../hooks/useCore";
import { useSelector } from "../hooks/useSelector";

/** The system's picker, in the app's theme, language and clock. */
export function TimePicker(
  props: Pick<TimePickerProps, "value" | "onPick" | "onCancel">,
) {
  const { t } = useTranslation();
  const { services } = useCore();
  const phone = useSelector((state) => ({
    locale: state.live.locale,
    use24h: uses24h(state),
  }));
  // The picker is a native dialog, which would be drawn above the ringing screen.
  const isRinging = useSelector((state) => ringingNow(state).length > 0);
  const { dark } = useTheme();
  if (isRinging) return null;
  return (
    <services.TimePicker
      {...props}
      {...phone}
      dark={dark}
      confirmLabel={t("common.ok")}
      cancelLabel={t("common.cancel")}
    />
  );
}
