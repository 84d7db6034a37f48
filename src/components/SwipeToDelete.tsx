import { type ReactNode, useRef } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";
import { Icon } from "react-native-paper";

import { radius, spacing } from "../theme/spacing";
import { useColors } from "../theme/theme";

interface SwipeToDeleteProps {
  /** If the row is still mounted when the returned promise settles, it closes again. */
  onDelete(): unknown;
  disabled?: boolean;
  /** Must have an opaque background. */
  children: ReactNode;
}

/** For accessibility, the screen must also offer a delete button. */
export function SwipeToDelete({
  onDelete,
  disabled,
  children,
}: SwipeToDeleteProps) {
  const colors = useColors();
  const swipeable = useRef<SwipeableMethods>(null);

  async function handleSwipe() {
    await onDelete();
    swipeable.current?.close();
  }

  return (
    <Swipeable
      ref={swipeable}
      enabled={!disabled}
      rightThreshold={112}
      overshootRight={false}
      onSwipeableWillOpen={handleSwipe}
      containerStyle={styles.card}
      renderRightActions={() => (
        <View
          style={[
            styles.deleteAction,
            { backgroundColor: colors.errorContainer },
          ]}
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
  deleteAction: {
    flex: 1,
    alignItems: "flex-end",
    justifyContent: "center",
    paddingRight: spacing.lg,
  },
});
