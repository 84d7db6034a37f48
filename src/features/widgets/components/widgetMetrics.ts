import { radius, spacing } from "../../../theme/spacing";

/** In dp. android/app/src/main/res/values/widget_styles.xml has the same values. */
export const widgetMetrics = {
  borderRadius: radius.card,
  paddingHorizontal: spacing.md,
  paddingVertical: spacing.sm,
  titleSize: 14,
  captionSize: 12,
  maxDigitSize: 36,
  /** Above this font scale, the title and caption would leave no room for the digits. */
  maxFontScale: 1.3,
  /** The size of "AM" or "PM" relative to the digits. */
  periodScale: 0.45,
};

/** The width of one character of the system font, rounded up, relative to the font size. */
const characterWidth = 0.58;
const lineHeight = 1.35;

/** The largest font size at which `digits` and `period` fit between the title and the caption of a cell. */
export function getDigitSize(
  { digits, period }: { digits: string; period: string | null },
  { width, height }: { width: number; height: number },
  fontScale: number,
): number {
  const {
    paddingHorizontal,
    paddingVertical,
    titleSize,
    captionSize,
    maxDigitSize,
    periodScale,
  } = widgetMetrics;
  // A Japanese period has double-width characters.
  const characterCount =
    digits.length + 2 * (period?.length ?? 0) * periodScale;
  const widthLimit =
    (width - 2 * paddingHorizontal) / (characterCount * characterWidth);
  const heightLimit =
    (height - 2 * paddingVertical) / lineHeight -
    (titleSize + captionSize) * fontScale;
  return Math.floor(
    Math.max(captionSize, Math.min(maxDigitSize, widthLimit, heightLimit)),
  );
}
