import type { TFunction } from "i18next";

import type { Occurrence } from "../../models/Ledger";
import type { Phase } from "./phases";

export function titleOf(
  { kind, label }: Pick<Occurrence, "kind" | "label">,
  t: TFunction,
): string {
  return label || t(`rings.kinds.${kind}`);
}

/** What follows the phase that has just ended. */
export function phaseText({ kind, round, count }: Phase, t: TFunction): string {
  return kind === "work"
    ? t("rings.workOver", { round, total: count })
    : t("rings.breakOver", { round: round + 1, total: count });
}
