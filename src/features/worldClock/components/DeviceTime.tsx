import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ClockTime } from "../../../components/ClockTime";
import { QuietText } from "../../../components/QuietText";
import { useFormat } from "../../../hooks/useFormat";
import { useSelector } from "../../../hooks/useSelector";
import { spacing } from "../../../theme/spacing";
import { useLocalTime } from "../hooks/useLocalTime";
import { getLocalizedZoneLabel } from "../services/cities";

/** The time in the device's zone, which is the reference for each city's offset. */
export function DeviceTime() {
  const format = useFormat();
  const zone = useSelector((state) => state.live.zone);
  const { language } = useTranslation().i18n;
  const label = useMemo(
    () => getLocalizedZoneLabel(zone, language),
    [zone, language],
  );
  const { deviceTime } = useLocalTime();
  return (
    <View style={styles.container} testID="device-time">
      <ClockTime time={deviceTime} size={72} weight="light" />
      <QuietText style={styles.date}>
        {format.date(deviceTime.date)} · {label}
      </QuietText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", paddingBottom: spacing.lg },
  date: { textAlign: "center" },
});
