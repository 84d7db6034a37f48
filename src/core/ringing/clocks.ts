import type { State } from "../../models/State";

type Anchored = Pick<State, "clockAnchor">;

// The pure parts of the core take one reading, of the wall clock, and derive the steady clock from it.

export function toWall({ clockAnchor }: Anchored, steady: number): number {
  return steady - clockAnchor.steadyLead;
}

export function toSteady({ clockAnchor }: Anchored, wall: number): number {
  return wall + clockAnchor.steadyLead;
}
