import { MD3DarkTheme, MD3LightTheme, useTheme } from "react-native-paper";

import { darkColors, lightColors } from "./colors";
import { fonts } from "./fonts";

export const lightTheme = { ...MD3LightTheme, fonts, colors: lightColors };
export const darkTheme = { ...MD3DarkTheme, fonts, colors: darkColors };

export type Colors = typeof lightColors;

export function useColors(): Colors {
  return useTheme<typeof lightTheme>().colors;
}
