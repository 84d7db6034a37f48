import { DefaultTheme, type MD3Theme } from "react-native-paper";

/** Each weight is its own family, as both phones find it by its file's name. Never set `fontWeight`. */
export const fontFamily = {
  light: "Outfit-Light",
  regular: "Outfit-Regular",
  medium: "Outfit-Medium",
  semiBold: "Outfit-SemiBold",
} as const;

/** The `maxFontSizeMultiplier` of large titles and of text that does not scroll. Paper uses the same for text fields. */
export const limitedFontScale = 1.5;

export const fonts = Object.fromEntries(
  Object.entries(DefaultTheme.fonts).map(([variant, font]) => [
    variant,
    {
      ...font,
      fontFamily: /^(headline|title|label)/.test(variant)
        ? fontFamily.medium
        : fontFamily.regular,
      fontWeight: "normal",
      letterSpacing: variant.startsWith("display") ? 0 : 0.15,
    },
  ]),
) as MD3Theme["fonts"];
