import { createContext, type ReactNode, useContext, useState } from "react";
import {
  Dimensions,
  Pressable,
  type PressableProps,
  StyleSheet,
  View,
  type ViewProps,
} from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import { Icon } from "react-native-paper";
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { radius, spacing } from "../theme/spacing";
import { useColors } from "../theme/theme";

const activationDistance = 10;
const deleteDistance = 112;
/** A release counts as having moved on at its velocity for this long. */
const flingSeconds = 0.05;
const slideTiming = { duration: 200 };

const SwipingContext = createContext(false);

/** A `Pressable` for the children of `SwipeToDelete`. The release of a swipe does not press it. */
export function SwipePressable(props: Omit<PressableProps, "disabled">) {
  return <Pressable {...props} disabled={useContext(SwipingContext)} />;
}

function DeleteBackground() {
  const colors = useColors();
  return (
    <View
      style={[styles.background, { backgroundColor: colors.errorContainer }]}
    >
      <Icon source="delete-outline" size={24} color={colors.onErrorContainer} />
    </View>
  );
}

interface SwipeToDeleteProps extends Pick<ViewProps, "style" | "testID"> {
  /** If the row is still mounted when the returned promise settles, it closes again. */
  onDelete(): unknown;
  disabled?: boolean;
  children: ReactNode;
}

/**
 * A card that a swipe to the left deletes. For accessibility, the screen must also offer a delete
 * button. ReanimatedSwipeable is too slow to mount in a long list: it creates 11 shared values and
 * 2 gestures per row.
 */
export function SwipeToDelete({
  onDelete,
  disabled,
  style,
  testID,
  children,
}: SwipeToDeleteProps) {
  const backgroundColor = useColors().surface;
  const offsetX = useSharedValue(0);
  const [isSwiping, setIsSwiping] = useState(false);

  async function handleRelease(shouldDelete: boolean) {
    if (shouldDelete) {
      offsetX.set(withTiming(-Dimensions.get("window").width, slideTiming));
      await onDelete();
    }
    // The animation always runs, so that `isSwiping` outlasts the release.
    offsetX.set(
      withTiming(
        0,
        { ...slideTiming, reduceMotion: ReduceMotion.Never },
        (isFinished) => {
          if (isFinished) scheduleOnRN(setIsSwiping, false);
        },
      ),
    );
  }

  const panGesture = usePanGesture({
    enabled: !disabled,
    activeOffsetX: [-activationDistance, activationDistance],
    onActivate: () => scheduleOnRN(setIsSwiping, true),
    onUpdate: ({ translationX }) => offsetX.set(Math.min(0, translationX)),
    onDeactivate: ({ canceled, translationX, velocityX }) => {
      const distance = -(translationX + velocityX * flingSeconds);
      scheduleOnRN(handleRelease, !canceled && distance > deleteDistance);
    },
  });
  const rowStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }],
  }));

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <View collapsable={false}>
        {isSwiping && <DeleteBackground />}
        <Animated.View
          style={[styles.card, { backgroundColor }, style, rowStyle]}
          testID={testID}
        >
          <SwipingContext value={isSwiping}>{children}</SwipingContext>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, overflow: "hidden" },
  background: {
    position: "absolute",
    inset: 0,
    alignItems: "flex-end",
    justifyContent: "center",
    paddingRight: spacing.lg,
    borderRadius: radius.card,
  },
});
