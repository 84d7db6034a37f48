import { wallTimeOf } from "@social-clock/contract";
import { createPortal } from "react-dom";

import type {
  DatePickerProps,
  PickerProps,
  TimePickerProps,
} from "../../src/core/platform/services";
import { timeOfDay } from "../../src/core/time/format";

interface SystemPickerProps extends PickerProps<string> {
  type: "time" | "date";
  earliest?: string;
}

function SystemPicker({
  type,
  value,
  earliest,
  onPick,
  onCancel,
  confirmLabel,
  cancelLabel,
}: SystemPickerProps) {
  return createPortal(
    <dialog
      className="system"
      ref={(dialog) => dialog?.showModal()}
      onCancel={onCancel}
    >
      <form action={(fields) => onPick(String(fields.get("value")))}>
        <input
          name="value"
          type={type}
          aria-label={type}
          defaultValue={value}
          min={earliest}
          required
          data-testid="system-picker"
        />
        <footer>
          <button type="button" onClick={onCancel}>
            {cancelLabel}
          </button>
          <button data-testid="system-confirm">{confirmLabel}</button>
        </footer>
      </form>
    </dialog>,
    document.body,
  );
}

export function TimePicker({ value, onPick, ...picker }: TimePickerProps) {
  return (
    <SystemPicker
      {...picker}
      type="time"
      value={wallTimeOf(value)}
      onPick={(time) => onPick(timeOfDay(time))}
    />
  );
}

export function DatePicker(picker: DatePickerProps) {
  return <SystemPicker {...picker} type="date" />;
}
