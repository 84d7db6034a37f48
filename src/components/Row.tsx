import { isValidElement, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Icon, Text, TouchableRipple } from "react-native-paper";

import { spacing } from "../theme/spacing";
import { useColors } from "../theme/theme";
import { QuietText } from "./QuietText";
import { SwitchMark } from "./Switch";

interface RowProps {
  title: string;
  description?: string;
  /** An icon's name, or something such as an avatar. */
  icon?: ReactNode;
  /** A mark at the end, which is pressed with the row. */
  mark?: ReactNode;
  /** Controls of their own, beside the part that is pressed. */
  controls?: ReactNode;
  onPress?(): void;
  role?: "button" | "switch" | "radio" | "checkbox";
  checked?: boolean;
  expanded?: boolean;
  disabled?: boolean;
  danger?: boolean;
  testID?: string;
}

/** Below this ratio of window width to font scale, long words would break beside an icon. */
const minScaledWidthForIcon = 200;

function RowIcon({ name, color }: { name: string; color: string }) {
  const { width, fontScale } = useWindowDimensions();
  if (width / fontScale < minScaledWidthForIcon) return null;
  return <Icon source={name} size={24} color={color} />;
}

export function Row({
  title,
  description,
  icon,
  mark,
  controls,
  onPress,
  role = "button",
  checked,
  expanded,
  disabled,
  danger,
  testID,
}: RowProps) {
  const colors = useColors();
  const dangerColor = danger ? colors.error : undefined;
  const label = description ? `${title}, ${description}` : title;
  const titleColor = disabled
    ? colors.onSurfaceVariant
    : (dangerColor ?? colors.onSurface);
  const texts = (
    <>
      <Text variant="bodyLarge" style={{ color: titleColor }}>
        {title}
      </Text>
      {description ? <QuietText>{description}</QuietText> : null}
    </>
  );
  const hasColumns = Boolean(icon || mark);
  const hasControls = Boolean(controls);
  const content = (
    <View
      style={[
        styles.content,
        hasColumns && styles.columns,
        hasControls && styles.beforeControls,
      ]}
      testID={onPress ? undefined : testID}
    >
      {typeof icon === "string" ? (
        <RowIcon name={icon} color={dangerColor ?? colors.onSurfaceVariant} />
      ) : (
        icon
      )}
      {hasColumns ? <View style={styles.fill}>{texts}</View> : texts}
      {mark}
    </View>
  );
  const body = onPress ? (
    <TouchableRipple
      role={role}
      // An explicit label must contain all visible text, including an avatar's initial.
      // Such a row takes its name from its content instead, which skips the avatar.
      aria-label={isValidElement(icon) ? undefined : label}
      aria-checked={checked}
      aria-expanded={expanded}
      disabled={disabled}
      onPress={() => onPress()}
      testID={testID}
    >
      {content}
    </TouchableRipple>
  ) : (
    content
  );
  if (!hasControls) return body;

  return (
    <View style={styles.row}>
      <View style={styles.fill}>{body}</View>
      <View style={styles.controls}>{controls}</View>
    </View>
  );
}

type CheckedRowProps = Omit<RowProps, "mark" | "role" | "onPress"> & {
  checked: boolean;
  onChange(checked: boolean): void;
};

export function SwitchRow({ onChange, ...row }: CheckedRowProps) {
  return (
    <Row
      {...row}
      role="switch"
      onPress={() => onChange(!row.checked)}
      mark={<SwitchMark checked={row.checked} disabled={row.disabled} />}
    />
  );
}

const marks = {
  radio: ["radiobox-blank", "radiobox-marked"],
  checkbox: ["checkbox-blank-outline", "checkbox-marked"],
} as const;

/** One of several options. */
export function OptionRow({
  onChange,
  role = "radio",
  ...row
}: CheckedRowProps & { role?: keyof typeof marks }) {
  const colors = useColors();
  const color = row.checked && !row.disabled ? colors.primary : colors.outline;
  return (
    <Row
      {...row}
      role={role}
      onPress={() => onChange(!row.checked)}
      mark={
        <Icon
          source={marks[role][row.checked ? 1 : 0]}
          size={24}
          color={color}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  fill: { flex: 1 },
  content: {
    minHeight: 56,
    justifyContent: "center",
    paddingHorizontal: spacing.base,
    paddingVertical: spacing.sm,
  },
  columns: { flexDirection: "row", alignItems: "center", gap: spacing.base },
  beforeControls: { paddingRight: spacing.xs },
  controls: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: spacing.sm,
  },
});
