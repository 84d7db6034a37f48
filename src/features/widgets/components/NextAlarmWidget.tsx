import {
  FlexWidget,
  type HexColor,
  TextWidget,
} from "react-native-android-widget";

import type { NextAlarmWidgetProps } from "../../../core/platform/device/android/widgets";
import { darkColors, lightColors } from "../../../theme/colors";
import { spacing } from "../../../theme/spacing";
import { getDigitSize, widgetMetrics } from "./widgetMetrics";

interface ThemedProps extends NextAlarmWidgetProps {
  colors: typeof lightColors;
}

interface AlarmTimeProps {
  digits: string;
  period: string | null;
  periodFirst: boolean;
  fontSize: number;
  color: HexColor;
}

function AlarmTime({
  digits,
  period,
  periodFirst,
  fontSize,
  color,
}: AlarmTimeProps) {
  const periodText = period && (
    <TextWidget
      text={period}
      allowFontScaling={false}
      style={{
        ...styles.period,
        color,
        fontSize: fontSize * widgetMetrics.periodScale,
      }}
    />
  );
  return (
    <FlexWidget style={styles.time}>
      {periodFirst && periodText}
      <TextWidget
        text={digits}
        allowFontScaling={false}
        style={{ color, fontSize }}
      />
      {!periodFirst && periodText}
    </FlexWidget>
  );
}

/** The library calls widget components as plain functions, so they cannot use hooks. */
function NextAlarmWidget({
  cell,
  link,
  periodFirst,
  size,
  fontScale,
  colors,
}: ThemedProps) {
  const textScale = Math.min(fontScale, widgetMetrics.maxFontScale);
  const time = cell.value?.kind === "text" ? cell.value : null;
  const accessibilityLabel = [
    cell.title,
    time?.digits,
    time?.period,
    cell.caption,
  ]
    .filter(Boolean)
    .join(" ");
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: link }}
      accessibilityLabel={accessibilityLabel}
      style={{ ...styles.card, backgroundColor: colors.surface as HexColor }}
    >
      <TextWidget
        text={cell.title}
        maxLines={1}
        truncate="END"
        allowFontScaling={false}
        style={{
          ...styles.title,
          fontSize: widgetMetrics.titleSize * textScale,
          color: colors.onSurface as HexColor,
        }}
      />
      {time && (
        <AlarmTime
          digits={time.digits}
          period={time.period}
          periodFirst={periodFirst}
          fontSize={getDigitSize(time, size, textScale)}
          color={colors.primary as HexColor}
        />
      )}
      <TextWidget
        text={cell.caption}
        maxLines={time ? 1 : 2}
        truncate="END"
        allowFontScaling={false}
        style={{
          fontSize: widgetMetrics.captionSize * textScale,
          color: colors.onSurfaceVariant as HexColor,
        }}
      />
    </FlexWidget>
  );
}

export function renderNextAlarmWidget(props: NextAlarmWidgetProps) {
  return {
    light: <NextAlarmWidget {...props} colors={lightColors} />,
    dark: <NextAlarmWidget {...props} colors={darkColors} />,
  };
}

const styles = {
  card: {
    width: "match_parent",
    height: "match_parent",
    justifyContent: "center",
    borderRadius: widgetMetrics.borderRadius,
    paddingHorizontal: widgetMetrics.paddingHorizontal,
    paddingVertical: widgetMetrics.paddingVertical,
  },
  title: { fontWeight: "500" },
  time: { flexDirection: "row" },
  period: { marginHorizontal: spacing.xs / 2 },
} as const;
