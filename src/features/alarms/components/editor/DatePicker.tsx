import type { DatePickerProps } from "../../../../core/platform/services";
import { useCore } from "../../../../hooks/useCore";
import { usePickerProps } from "../../../../hooks/usePickerProps";

/** The system's date picker, with the app's theme and language. */
export function DatePicker(
  props: Pick<DatePickerProps, "value" | "earliest" | "onPick" | "onCancel">,
) {
  const { services } = useCore();
  const pickerProps = usePickerProps();
  if (!pickerProps) return null;
  return <services.DatePicker {...props} {...pickerProps} />;
}
