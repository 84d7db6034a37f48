import { useTranslation } from "react-i18next";
import { useTheme } from "react-native-paper";

import type { TimePickerProps } from "../core/platform/services";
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
  return (
    <services.TimePicker
      {...props}
      {...phone}
      dark={useTheme().dark}
      confirmLabel={t("common.ok")}
      cancelLabel={t("common.cancel")}
    />
  );
}
