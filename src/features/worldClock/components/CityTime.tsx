import { resolveZone } from "@social-clock/contract";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, Text } from "react-native-paper";

import { ClockTime } from "../../../components/ClockTime";
import { QuietText } from "../../../components/QuietText";
import { daysBetween } from "../../../core/time/dates";
import { useFormat } from "../../../hooks/useFormat";
import type { WorldClock } from "../../../models/WorldClock";
import { spacing } from "../../../theme/spacing";
import { useColors } from "../../../theme/theme";
import { useLocalTime } from "../hooks/useLocalTime";
import { formatOffset } from "../services/formatOffset";

const relativeDayKeys = [
  "time.yesterday",
  "time.today",
  "time.tomorrow",
] as const;

export function CityTime({ clock }: { clock: WorldClock }) {
  const { t } = useTranslation();
  const colors = useColors();
  const format = useFormat();
  const { deviceTime, zoneTime } = useLocalTime(clock.zone);
  const isKnownZone = resolveZone(clock.zone) !== undefined;
  // Undefined for zones across the date line whose dates differ by two days.
  const relativeDayKey =
    relativeDayKeys[daysBetween(deviceTime.date, zoneTime.date) + 1];
  const daytime = zoneTime.hour >= 6 && zoneTime.hour < 18;

  return (
    <>
      <View style={styles.line}>
        <Text variant="titleLarge" style={styles.shrink} testID="city-name">
          {clock.cityLabel}
        </Text>
        {isKnownZone && (
          <View style={styles.time}>
            <ClockTime time={zoneTime} size={36} testID="city-time" />
          </View>
        )}
      </View>
      {isKnownZone ? (
        <View style={styles.line}>
          <QuietText style={styles.shrink} testID="city-offset">
            {relativeDayKey ? t(relativeDayKey) : format.date(zoneTime.date)} ·{" "}
            {formatOffset(t, zoneTime.offset - deviceTime.offset)}
          </QuietText>
          <View style={styles.dayPeriod}>
            <Icon
              source={daytime ? "white-balance-sunny" : "moon-waning-crescent"}
              size={16}
              color={daytime ? colors.tertiary : colors.secondary}
            />
            <QuietText testID="city-day-period">
              {t(daytime ? "worldClock.day" : "worldClock.night")}
            </QuietText>
          </View>
        </View>
      ) : (
        <QuietText>{t("worldClock.unknownZone")}</QuietText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
  shrink: { flexShrink: 1 },
  time: { marginLeft: "auto" },
  dayPeriod: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
