import DateTimePickerModal from "react-native-modal-datetime-picker";

import type {
  DatePickerProps,
  PickerProps,
  TimePickerProps,
} from "../services";

/** The pickers work in UTC: it skips no hour, and Hermes keeps a stale local offset after a change of zone. */
function commonProps(props: Omit<PickerProps<unknown>, "value" | "onPick">) {
  return {
    isVisible: true,
    timeZoneName: "UTC",
    locale: props.locale,
    isDarkModeEnabled: props.dark,
    themeVariant: props.dark ? "dark" : "light",
    confirmTextIOS: props.confirmLabel,
    cancelTextIOS: props.cancelLabel,
    onCancel: props.onCancel,
  } as const;
}

export function TimePicker({
  value,
  onPick,
  use24h,
  ...props
}: TimePickerProps) {
  return (
    <DateTimePickerModal
      {...commonProps(props)}
      mode="time"
      is24Hour={use24h}
      // iOS takes the hour cycle from the locale alone.
      locale={`${props.locale}-u-hc-${use24h ? "h23" : "h12"}`}
      date={new Date(Date.UTC(2001, 0, 15, value.hour, value.minute))}
      onConfirm={(date) =>
        onPick({ hour: date.getUTCHours(), minute: date.getUTCMinutes() })
      }
    />
  );
}

const noonOf = (day: string) => new Date(`${day}T12:00:00Z`);

export function DatePicker({
  value,
  onPick,
  earliest,
  ...props
}: DatePickerProps) {
  return (
    <DateTimePickerModal
      {...commonProps(props)}
      mode="date"
      date={noonOf(value)}
      minimumDate={earliest ? noonOf(earliest) : undefined}
      onConfirm={(date) => onPick(date.toISOString().slice(0, 10))}
    />
  );
}
