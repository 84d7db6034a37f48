/** The offset is left alone while it is this close, so that jitter moves no countdown and writes nothing. */
const toleranceMs = 150;

export interface RoundTrip {
  /** On the steady clock, as is `receivedAt`. */
  sentAt: number;
  receivedAt: number;
  serverNow: number;
}

/**
 * The server read its clock at some moment of the round trip. An offset that fits any of those
 * moments stands, so a slow reply cannot spoil what a quick one found.
 */
export function serverLeadAfter(
  lead: number,
  { sentAt, receivedAt, serverNow }: RoundTrip,
): number {
  const estimate = serverNow - (sentAt + receivedAt) / 2;
  const doubt = (receivedAt - sentAt) / 2 + toleranceMs;
  return Math.abs(estimate - lead) <= doubt ? lead : Math.round(estimate);
}
