import type { TimePickerProps } from "../core/platform/services";
import { uses24h } from "../core/time/format";
import { useCore } from "../hooks/useCore";
import { usePickerProps } from "../hooks/usePickerProps";
import { useSelector } from "../hooks/useSelector";

/** The system's picker, in the app's theme, language and clock. */
export function TimePicker(
  props: Pick<TimePickerProps, "value" | "onPick" | "onCancel">,
) {
  const { services } = useCore();
  const pickerProps = usePickerProps();
  const use24h = useSelector(uses24h);
  if (!pickerProps) return null;
  return <services.TimePicker {...props} {...pickerProps} use24h={use24h} />;
}
