import { StyleSheet, View } from "react-native";

import { ClockTime } from "../../../components/ClockTime";
import { QuietText } from "../../../components/QuietText";
import { useFormat } from "../../../hooks/useFormat";
import { useSelector } from "../../../hooks/useSelector";
import { spacing } from "../../../theme/spacing";
import { useLocalTime } from "../hooks/useLocalTime";
import { zoneLabel } from "../services/zoneLabel";

/** This phone's own time, from which the offsets are measured. */
export function HomeTime() {
  const format = useFormat();
  const zone = useSelector((state) => state.live.zone);
  const { here } = useLocalTime();
  return (
    <View style={styles.home} testID="home-time">
      <ClockTime time={here} size={72} weight="light" />
      <QuietText style={styles.date}>
        {format.date(here.date)} · {zoneLabel(zone)}
      </QuietText>
    </View>
  );
}

const styles = StyleSheet.create({
  home: { alignItems: "center", paddingBottom: spacing.lg },
  date: { textAlign: "center" },
});
