import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton } from "../../../components/IconButton";
import { SwipeToDelete } from "../../../components/SwipeToDelete";
import { useCore } from "../../../hooks/useCore";
import { useAttempt, useToast } from "../../../hooks/useFeedback";
import type { WorldClock } from "../../../models/WorldClock";
import { radius, spacing } from "../../../theme/spacing";
import { useColors } from "../../../theme/theme";
import { deleteWorldClock, moveWorldClock } from "../services/worldClocks";
import { CityTime } from "./CityTime";

interface CityCardProps {
  clock: WorldClock;
  /** Shows the buttons that move and delete it. */
  editing: boolean;
  first: boolean;
  last: boolean;
}

export function CityCard({ clock, editing, first, last }: CityCardProps) {
  const { t } = useTranslation();
  const core = useCore();
  const colors = useColors();
  const attempt = useAttempt();
  const toast = useToast();
  const city = clock.cityLabel;

  const remove = () =>
    attempt(async () =>
      toast({
        text: t("worldClock.deleted", { city }),
        undo: await deleteWorldClock(core, clock),
      }),
    );

  return (
    <SwipeToDelete onDelete={remove}>
      <View
        style={[styles.card, { backgroundColor: colors.surface }]}
        testID="city"
      >
        <View
          accessible
          tabIndex={0}
          accessibilityActions={[{ name: "delete", label: t("common.delete") }]}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === "delete" && remove()
          }
        >
          <CityTime clock={clock} />
        </View>
        {editing && (
          <View style={styles.buttons}>
            {(["up", "down"] as const).map((way) => (
              <IconButton
                key={way}
                icon={`arrow-${way}`}
                label={t(`worldClock.move.${way}`, { city })}
                color={colors.onSecondaryContainer}
                fill={colors.secondaryContainer}
                disabled={way === "up" ? first : last}
                onPress={() =>
                  attempt(() =>
                    moveWorldClock(core, clock.id, way === "up" ? -1 : 1),
                  )
                }
                testID={`city-${way}`}
              />
            ))}
            <View style={styles.end}>
              <IconButton
                icon="delete-outline"
                label={t("worldClock.delete", { city })}
                color={colors.onErrorContainer}
                fill={colors.errorContainer}
                onPress={remove}
                testID="city-delete"
              />
            </View>
          </View>
        )}
      </View>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.base,
    paddingTop: spacing.md,
    borderRadius: radius.card,
  },
  buttons: { flexDirection: "row", gap: spacing.sm },
  end: { marginLeft: "auto" },
});
