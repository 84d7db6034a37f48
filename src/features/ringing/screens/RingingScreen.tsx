import { useEffect, useState } from "react";

import { useCore } from "../../../hooks/useCore";
import type { Occurrence } from "../../../models/Ledger";
import { RingActions } from "../components/RingActions";
import { RingDetails } from "../components/RingDetails";
import { RingLayout } from "../components/RingLayout";
import { RingSelector } from "../components/RingSelector";

/** How long the buttons are disabled after the selected ring ends, so that a double tap cannot answer the next one. */
const tapGuardMs = 600;

/** `rings` holds everything that is ringing, oldest first. */
export function RingingScreen({ rings }: { rings: Occurrence[] }) {
  const { ringing, services } = useCore();
  const [selectedId, setSelectedId] = useState(rings[0]?.id);
  const ring = rings.find(({ id }) => id === selectedId) ?? rings[0];
  const displayedId = ring?.id;
  const isSwitching = displayedId !== selectedId;

  useEffect(() => {
    if (!isSwitching) return undefined;
    return services.clock.after(tapGuardMs, () => setSelectedId(displayedId));
  }, [services, isSwitching, displayedId]);

  if (!ring) return null;
  return (
    <RingLayout
      actions={
        <RingActions
          ring={ring}
          disabled={isSwitching}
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
