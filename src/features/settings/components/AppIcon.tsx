import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { night, sunrise } from "../../../theme/colors";
import { useColors } from "../../../theme/theme";

const size = 112;

/** The artwork of assets/icon.svg. */
export function AppIcon() {
  return (
    <View
      aria-hidden
      style={[styles.icon, { borderColor: useColors().outlineVariant }]}
    >
      <Svg width={size} height={size} viewBox="14 14 80 80">
        <Path
          fill={sunrise}
          fillRule="evenodd"
          d="M40.63,66.5 A17,17 0 1 1 67.37,66.5 Z M52.3,45.5 A1.7,1.7 0 0 1 55.7,45.5 V54.3 H62 A1.7,1.7 0 0 1 62,57.7 H54 A1.7,1.7 0 0 1 52.3,56 Z"
        />
        <Path
          fill="none"
          stroke={sunrise}
          strokeWidth={3.4}
          strokeLinecap="round"
          d="M31.5,56 H27 M34.51,44.75 L30.62,42.5 M42.75,36.51 L40.5,32.62 M54,33.5 V29 M65.25,36.51 L67.5,32.62 M73.49,44.75 L77.38,42.5 M76.5,56 H81 M33,71.5 H75 M44,78 H64"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { borderWidth: 1, borderRadius: size / 4, backgroundColor: night },
});
