import { useTranslation } from "react-i18next";
import { useTheme } from "react-native-paper";

import type { DatePickerProps } from "../../../../core/platform/services";
import { ringingNow } from "../../../../core/ringing/selectors";
import { useCore } from "../../../../hooks/useCore";
import { useSelector } from "../../../../hooks/useSelector";

/** The system's date picker, with the app's theme and language. */
export function DatePicker(
  props: Pick<DatePickerProps, "value" | "earliest" | "onPick" | "onCancel">,
) {
  const { t } = useTranslation();
  const { services } = useCore();
  const { dark } = useTheme();
  const locale = useSelector(({ live }) => live.locale);
  // The picker is a native dialog, which would be drawn above the ringing screen.
  const isRinging = useSelector((state) => ringingNow(state).length > 0);
  if (isRinging) return null;
  return (
    <services.DatePicker
      {...props}
      dark={dark}
      locale={locale}
      confirmLabel={t("common.ok")}
      cancelLabel={t("common.cancel")}
    />
  );
}
