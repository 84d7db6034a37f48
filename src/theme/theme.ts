import { DefaultTheme, useTheme } from "react-native-paper";

import { darkColors, lightColors } from "./colors";
import { fonts } from "./fonts";

export const lightTheme = { ...DefaultTheme, fonts, colors: lightColors };
export const darkTheme = {
  ...lightTheme,
  dark: true,
  mode: "adaptive" as const,
  colors: darkColors,
};

export type Colors = typeof lightColors;

export function useColors(): Colors {
  return useTheme<typeof lightTheme>().colors;
}
