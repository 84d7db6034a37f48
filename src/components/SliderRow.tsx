import Slider from "@react-native-community/slider";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing, touchSize } from "../theme/spacing";
import { useColors } from "../theme/theme";
import { IconButton } from "./IconButton";
import { Row } from "./Row";

interface SliderRowProps {
  title: string;
  icon: string;
  value: number;
  min: number;
  max: number;
  /** How far the buttons at its ends move it. */
  nudge?: number;
  describe(value: number): string;
  /** Called when the thumb is let go. The new value shows until what this returns has settled. */
  onChange(value: number): unknown;
  disabled?: boolean;
  testID: string;
}

export function SliderRow({
  title,
  icon,
  value,
  min,
  max,
  nudge = 1,
  describe,
  onChange,
  disabled,
  testID,
}: SliderRowProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const [moved, setMoved] = useState<number | null>(null);
  const isDragging = useRef(false);
  const shown = moved ?? value;
  const tint = disabled ? colors.outline : colors.primary;

  async function commitValue(requestedValue: number) {
    const clampedValue = Math.min(max, Math.max(min, requestedValue));
    isDragging.current = false;
    setMoved(clampedValue);
    await onChange(clampedValue);
    setMoved((latest) => (latest === clampedValue ? null : latest));
  }

  // A screen reader or keyboard changes the value without any sliding event.
  function handleValueChange(newValue: number) {
    if (isDragging.current) setMoved(newValue);
    else commitValue(newValue);
  }

  return (
    <View>
      <Row
        title={title}
        icon={icon}
        description={describe(shown)}
        testID={`${testID}-value`}
      />
      <View style={styles.track}>
        <IconButton
          icon="minus"
          label={t("common.less", { title })}
          disabled={disabled || shown <= min}
          onPress={() => commitValue(shown - nudge)}
          testID={`${testID}-less`}
        />
        <Slider
          accessibilityLabel={title}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={shown}
          aria-valuetext={describe(shown)}
          aria-disabled={disabled}
          value={value}
          minimumValue={min}
          maximumValue={max}
          step={1}
          tapToSeek
          disabled={disabled}
          onSlidingStart={() => {
            isDragging.current = true;
          }}
          onValueChange={handleValueChange}
          onSlidingComplete={commitValue}
          minimumTrackTintColor={tint}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={tint}
          style={styles.slider}
          testID={testID}
        />
        <IconButton
          icon="plus"
          label={t("common.more", { title })}
          disabled={disabled || shown >= max}
          onPress={() => commitValue(shown + nudge)}
          testID={`${testID}-more`}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    alignItems: "center",
    marginTop: -spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  slider: { flex: 1, height: touchSize },
});
