import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { createFormat, type Format, uses24h } from "../core/time/format";
import { useSelector } from "./useSelector";

export function useFormat(): Format {
  const { t } = useTranslation();
  const use24h = useSelector(uses24h);
  return useMemo(() => createFormat(t, use24h), [t, use24h]);
}
