export function buildRingEntry(id, alertOverrides = {}) {
  return {
    id,
    kind: "ring",
    at: Date.now() + 60_000,
    payload: '{"opaque":null}',
    alert: {
      target: `occurrence-${id}`,
      title: "School",
      body: "06:30",
      buttons: [
        { id: "snooze", title: "Snooze" },
        { id: "dismiss", title: "Dismiss" },
      ],
      openTitle: null,
      sound: { builtin: "harp" },
      volume: 70,
      vibrate: true,
      snoozeMin: 5,
      snoozesLeft: 10,
      timeoutMs: 180_000,
      ...alertOverrides,
    },
  };
}
