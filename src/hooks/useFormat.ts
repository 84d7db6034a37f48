import { type Format, selectFormat } from "../core/time/format";
import { useCore } from "./useCore";
import { useSelector } from "./useSelector";

export function useFormat(): Format {
  const { i18n } = useCore();
  return useSelector((state) => selectFormat(state, i18n.t));
}
