import { useEffect, useState } from "react";
import { Keyboard } from "react-native";

import { useCore } from "../../../hooks/useCore";
import type { Occurrence } from "../../../models/Ledger";
import { RingActions } from "../components/RingActions";
import { RingDetails } from "../components/RingDetails";
import { RingLayout } from "../components/RingLayout";
import { RingSelector } from "../components/RingSelector";

/**
 * How long the buttons stay disabled when they appear under a finger that may still be tapping:
 * after the previous ring was answered, or in place of the keyboard.
 */
const tapGuardMs = 600;

/** `rings` holds everything that is ringing, oldest first. */
export function RingingScreen({ rings }: { rings: Occurrence[] }) {
  const { ringing, services } = useCore();
  const [selectedId, setSelectedId] = useState(
    Keyboard.isVisible() ? undefined : rings[0]?.id,
  );
  const ring = rings.find(({ id }) => id === selectedId) ?? rings[0];
  const displayedId = ring?.id;
  const isTapGuardActive = displayedId !== selectedId;

  useEffect(() => {
    if (!isTapGuardActive) return undefined;
    return services.clock.after(tapGuardMs, () => setSelectedId(displayedId));
  }, [services, isTapGuardActive, displayedId]);

  if (!ring) return null;
  return (
    <RingLayout
      actions={
        <RingActions
          ring={ring}
          disabled={isTapGuardActive}
          onAnswer={(action) => ringing.answer(ring.id, action)}
        />
      }
      testID="ringing-screen"
    >
      {rings.length > 1 && (
        <RingSelector
          rings={rings}
          selectedId={ring.id}
          onSelect={setSelectedId}
        />
      )}
      <RingDetails key={ring.id} ring={ring} />
    </RingLayout>
  );
}
