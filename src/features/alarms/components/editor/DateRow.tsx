import { useState } from "react";

import { Row } from "../../../../components/Row";
import { useFormatContext } from "../../hooks/useFormatContext";
import { describeDate } from "../../services/alarmText";
import { DatePicker } from "./DatePicker";

interface DateRowProps {
  title: string;
  /** An ISO date in `zone`. */
  value: string;
  zone: string;
  earliest?: string;
  onChange(date: string): void;
  disabled: boolean;
  testID: string;
}

export function DateRow({
  value,
  zone,
  earliest,
  onChange,
  ...rowProps
}: DateRowProps) {
  const formatContext = useFormatContext();
  const [isPickerOpen, setPickerOpen] = useState(false);
  return (
    <>
      <Row
        {...rowProps}
        icon="calendar-outline"
        description={describeDate({ ...formatContext, zone }, value)}
        onPress={() => setPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePicker
          value={value}
          earliest={earliest}
          onCancel={() => setPickerOpen(false)}
          onPick={(date) => {
            setPickerOpen(false);
            onChange(date);
          }}
        />
      )}
    </>
  );
}
