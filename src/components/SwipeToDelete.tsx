import { type ReactNode, useRef } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";
import { Icon } from "react-native-paper";

import { radius, spacing } from "../theme/spacing";
import { useColors } from "../theme/theme";

interface SwipeToDeleteProps {
  /** If the card is still there once what this returns has settled, it slides back. */
  onDelete(): unknown;
  disabled?: boolean;
  /** A card with an opaque fill. */
  children: ReactNode;
}

/** A swipe is never the only way: the screen also needs a button that deletes. */
export function SwipeToDelete({
  onDelete,
  disabled,
  children,
}: SwipeToDeleteProps) {
  const colors = useColors();
  const swipeable = useRef<SwipeableMethods>(null);

  async function swiped() {
    await onDelete();
    swipeable.current?.close();
  }

  return (
    <Swipeable
      ref={swipeable}
      enabled={!disabled}
      rightThreshold={112}
      overshootRight={false}
      onSwipeableWillOpen={swiped}
      containerStyle={styles.card}
      renderRightActions={() => (
        <View
          style={[styles.behind, { backgroundColor: colors.errorContainer }]}
        >
          <Icon
            source="delete-outline"
            size={24}
            color={colors.onErrorContainer}
          />
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card },
  behind: {
    flex: 1,
    alignItems: "flex-end",
    justifyContent: "center",
    paddingRight: spacing.lg,
  },
});
