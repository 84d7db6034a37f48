import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton } from "../../../components/IconButton";
import { SwipeToDelete } from "../../../components/SwipeToDelete";
import { useCore } from "../../../hooks/useCore";
import { useAttempt, useToast } from "../../../hooks/useFeedback";
import type { WorldClock } from "../../../models/WorldClock";
import { spacing } from "../../../theme/spacing";
import { useColors } from "../../../theme/theme";
import { deleteWorldClock, moveWorldClock } from "../services/worldClocks";
import { CityTime } from "./CityTime";

interface CityCardProps {
  clock: WorldClock;
  /** Shows the move and delete buttons. */
  editing: boolean;
  isFirst: boolean;
  isLast: boolean;
}

export function CityCard({ clock, editing, isFirst, isLast }: CityCardProps) {
  const { t } = useTranslation();
  const core = useCore();
  const colors = useColors();
  const attempt = useAttempt();
  const toast = useToast();
  const city = clock.cityLabel;

  const deleteCity = () =>
    attempt(async () =>
      toast({
        text: t("worldClock.deleted", { city }),
        undo: await deleteWorldClock(core, clock),
      }),
    );

  return (
    <SwipeToDelete onDelete={deleteCity} style={styles.card} testID="city">
      <View
        accessible
        tabIndex={0}
        accessibilityActions={[{ name: "delete", label: t("common.delete") }]}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === "delete" && deleteCity()
        }
      >
        <CityTime clock={clock} />
      </View>
      {editing && (
        <View style={styles.buttons}>
          {(["up", "down"] as const).map((direction) => (
            <IconButton
              key={direction}
              icon={`arrow-${direction}`}
              label={t(`worldClock.move.${direction}`, { city })}
              color={colors.onSecondaryContainer}
              fill={colors.secondaryContainer}
              disabled={direction === "up" ? isFirst : isLast}
              onPress={() =>
                attempt(() =>
                  moveWorldClock(core, clock.id, direction === "up" ? -1 : 1),
                )
              }
              testID={`city-${direction}`}
            />
          ))}
          <View style={styles.end}>
            <IconButton
              icon="delete-outline"
              label={t("worldClock.delete", { city })}
              color={colors.onErrorContainer}
              fill={colors.errorContainer}
              onPress={deleteCity}
              testID="city-delete"
            />
          </View>
        </View>
      )}
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.base,
    paddingTop: spacing.md,
  },
  buttons: { flexDirection: "row", gap: spacing.sm },
  end: { marginLeft: "auto" },
});
