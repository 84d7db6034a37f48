import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { ringingNow } from "../../../core/ringing/selectors";
import { useCore } from "../../../hooks/useCore";
import { OnScreen } from "../../../hooks/useOnScreen";
import { useSelector } from "../../../hooks/useSelector";
import { RemoteAnswerScreen } from "../screens/RemoteAnswerScreen";
import { RingingScreen, tapGuardMs } from "../screens/RingingScreen";
import { selectRemoteAnswer } from "../services/answers";
import { DarkOverlay } from "./DarkOverlay";

/**
 * Draws the ringing screen over `children`, which stay mounted and so keep their state.
 * It uses no navigation, so it is also the whole root over the lock screen.
 */
export function RingingCover({ children }: { children?: ReactNode }) {
  const rings = useSelector(ringingNow);

  // `trackedRingId` outlives the ring, so that the member who ended it can be shown afterwards.
  const [trackedRingId, setTrackedRingId] = useState<string | null>(null);
  const togetherRing = rings.find(({ together }) => together);
  if (togetherRing && togetherRing.id !== trackedRingId)
    setTrackedRingId(togetherRing.id);
  const remoteAnswer = useSelector((state) =>
    trackedRingId ? selectRemoteAnswer(state, trackedRingId) : null,
  );

  // Keeps the second tap of a double tap from reaching a control of `children`, such as an alarm's switch.
  const { clock } = useCore().services;
  const [isTapGuardActive, setTapGuardActive] = useState(false);
  useEffect(() => {
    if (!isTapGuardActive) return undefined;
    return clock.after(tapGuardMs, () => setTapGuardActive(false));
  }, [clock, isTapGuardActive]);

  const isRinging = rings.length > 0;
  const isCovered = isRinging || remoteAnswer !== null;
  return (
    <View style={styles.fill}>
      <View
        aria-hidden={isCovered}
        // Without this, toggling `aria-hidden` unflattens the view and reparents its native children.
        collapsable={false}
        style={[
          styles.fill,
          (isCovered || isTapGuardActive) && styles.untouchable,
        ]}
      >
        <OnScreen value={!isCovered}>{children}</OnScreen>
      </View>
      {isCovered && (
        <DarkOverlay>
          {isRinging && (
            <RingingScreen
              rings={rings}
              onAnswered={() => setTapGuardActive(true)}
            />
          )}
          {!isRinging && remoteAnswer && (
            <RemoteAnswerScreen
              answer={remoteAnswer}
              onClose={() => setTrackedRingId(null)}
            />
          )}
        </DarkOverlay>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  untouchable: { pointerEvents: "none" },
});
