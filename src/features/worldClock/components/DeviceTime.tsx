import { StyleSheet, View } from "react-native";

import { ClockTime } from "../../../components/ClockTime";
import { QuietText } from "../../../components/QuietText";
import { useFormat } from "../../../hooks/useFormat";
import { useSelector } from "../../../hooks/useSelector";
import { spacing } from "../../../theme/spacing";
import { useLocalTime } from "../hooks/useLocalTime";
import { zoneLabel } from "../services/zoneLabel";

/** The time in the device's zone, which is the reference for each city's offset. */
export function DeviceTime() {
  const format = useFormat();
  const zone = useSelector((state) => state.live.zone);
  const { deviceTime } = useLocalTime();
  return (
    <View style={styles.container} testID="device-time">
      <ClockTime time={deviceTime} size={72} weight="light" />
      <QuietText style={styles.date}>
        {format.date(deviceTime.date)} · {zoneLabel(zone)}
      </QuietText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", paddingBottom: spacing.lg },
  date: { textAlign: "center" },
});
