import {
  getDigitSize,
  widgetMetrics,
} from "../../../src/features/widgets/components/widgetMetrics";
import type {
  ClockFormat,
  WidgetCell,
} from "../../../src/models/WidgetSnapshot";
import type { lightColors } from "../../../src/theme/colors";
import { formatWidgetValue } from "./formatWidgetValue";

interface NativeCellPreviewProps {
  cell: WidgetCell;
  clockFormat: ClockFormat;
  now: number;
  size: { width: number; height: number };
  fontScale: number;
  colors: typeof lightColors;
}

const digitColorNames = {
  text: "primary",
  clock: "onSurface",
  countdown: "primary",
} as const;

/** Imitates android/app/src/main/res/layout/widget_cell.xml. */
export function NativeCellPreview({
  cell: { title, value, caption },
  clockFormat,
  now,
  size,
  fontScale,
  colors,
}: NativeCellPreviewProps) {
  const time = value && formatWidgetValue(value, clockFormat, now);
  const textScale = Math.min(fontScale, widgetMetrics.maxFontScale);
  const styles = {
    cell: { width: size.width, paddingInline: widgetMetrics.paddingHorizontal },
    title: {
      color: colors.onSurface,
      fontSize: widgetMetrics.titleSize * textScale,
      fontWeight: 500,
    },
    period: {
      fontSize: `${widgetMetrics.periodScale}em`,
      marginInline: 2,
      order: clockFormat.periodFirst ? -1 : 0,
    },
    caption: {
      color: colors.onSurfaceVariant,
      fontSize: widgetMetrics.captionSize * textScale,
      WebkitLineClamp: value ? 1 : 2,
    },
  };
  return (
    <span className="widget-column" style={styles.cell}>
      <span className="widget-text" style={styles.title}>
        {title}{" "}
      </span>
      {time && (
        <span
          className="widget-row widget-digits"
          style={{
            color: colors[digitColorNames[value.kind]],
            fontSize: getDigitSize(time, size, textScale),
          }}
        >
          {time.digits}{" "}
          {time.period && <span style={styles.period}>{time.period} </span>}
        </span>
      )}
      <span className="widget-text" style={styles.caption}>
        {caption}{" "}
      </span>
    </span>
  );
}
