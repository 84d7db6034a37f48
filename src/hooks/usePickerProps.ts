import { useTranslation } from "react-i18next";
import { useTheme } from "react-native-paper";

import { ringingNow } from "../core/ringing/selectors";
import { useSelector } from "./useSelector";

/**
 * The theme, language and button labels for a system picker. Null during a ring, because the
 * picker is a native dialog, which would be drawn above the ringing screen.
 */
export function usePickerProps() {
  const { t } = useTranslation();
  const { dark } = useTheme();
  const locale = useSelector(({ live }) => live.locale);
  const isRinging = useSelector((state) => ringingNow(state).length > 0);
  if (isRinging) return null;
  return {
    dark,
    locale,
    confirmLabel: t("common.ok"),
    cancelLabel: t("common.cancel"),
  };
}
