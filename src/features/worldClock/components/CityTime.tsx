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
import { offsetText } from "../services/offsetText";

const nearDays = ["time.yesterday", "time.today", "time.tomorrow"] as const;

export function CityTime({ clock }: { clock: WorldClock }) {
  const { t } = useTranslation();
  const colors = useColors();
  const format = useFormat();
  const { here, there } = useLocalTime(clock.zone);
  const known = resolveZone(clock.zone) !== undefined;
  // Across the date line two places can be two days apart.
  const nearDay = nearDays[daysBetween(here.date, there.date) + 1];
  const daytime = there.hour >= 6 && there.hour < 18;

  return (
    <>
      <View style={styles.line}>
        <Text variant="titleLarge" style={styles.shrink} testID="city-name">
          {clock.cityLabel}
        </Text>
        {known && <ClockTime time={there} size={36} testID="city-time" />}
      </View>
      {known ? (
        <View style={styles.line}>
          <QuietText style={styles.shrink} testID="city-offset">
            {nearDay ? t(nearDay) : format.date(there.date)} ·{" "}
            {offsetText(t, there.offset - here.offset)}
          </QuietText>
          <View style={styles.sky}>
            <Icon
              source={daytime ? "white-balance-sunny" : "moon-waning-crescent"}
              size={16}
              color={daytime ? colors.tertiary : colors.secondary}
            />
            <QuietText testID="city-sky">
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
  sky: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
