import { useEffect, useState } from "react";
import { Keyboard } from "react-native";

import { useCore } from "../../../hooks/useCore";
import type { Occurrence } from "../../../models/Ledger";
import { RingActions } from "../components/RingActions";
import { RingDetails } from "../components/RingDetails";
import { RingLayout } from "../components/RingLayout";
import { RingSelector } from "../components/RingSelector";

/**
 * How long controls stay disabled when they appear under a finger that may still be tapping:
 * after a ring was answered, or in place of the keyboard.
 */
export const tapGuardMs = 600;

interface RingingScreenProps {
  /** Everything that is ringing, oldest first. */
  rings: Occurrence[];
  onAnswered(): void;
}

export function RingingScreen({ rings, onAnswered }: RingingScreenProps) {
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
          onAnswer={(action) => {
            ringing.answer(ring.id, action);
            onAnswered();
          }}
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
