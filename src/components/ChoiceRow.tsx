import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../theme/spacing";
import { Dialog } from "./Dialog";
import { OptionRow, Row } from "./Row";

interface ChoiceRowProps<Value> {
  title: string;
  icon: string;
  value: Value;
  options: readonly { value: Value; label: string; description?: string }[];
  onChange(value: Value): void;
  disabled?: boolean;
  testID: string;
}

/** A row that shows one of a few values, and opens a dialog to choose another. */
export function ChoiceRow<Value extends string | number | null>({
  value,
  options,
  onChange,
  ...row
}: ChoiceRowProps<Value>) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row
        {...row}
        description={options.find((option) => option.value === value)?.label}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog
          title={row.title}
          holds="rows"
          onClose={() => setOpen(false)}
          testID={`${row.testID}-dialog`}
        >
          <View role="radiogroup" style={styles.options}>
            {options.map((option) => (
              <OptionRow
                key={String(option.value)}
                title={option.label}
                description={option.description}
                checked={option.value === value}
                onChange={() => {
                  setOpen(false);
                  onChange(option.value);
                }}
                testID={`${row.testID}-${option.value}`}
              />
            ))}
          </View>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  options: { paddingHorizontal: spacing.sm },
});
