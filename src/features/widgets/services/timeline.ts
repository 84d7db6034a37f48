import type { TFunction } from "i18next";

import type { Format } from "../../../core/time/format";
import { tabLink, type TabRoutes } from "../../../models/routes";
import type { State } from "../../../models/State";
import type {
  WidgetCell,
  WidgetEntry,
  WidgetTimeline,
} from "../../../models/WidgetSnapshot";

export interface TimelineContext {
  state: State;
  /** Wall-clock time. */
  now: number;
  t: TFunction;
  format: Format;
}

export function createMessageCell(title: string, message: string): WidgetCell {
  return { title, value: null, caption: message };
}

/** `finalCells` are shown after all `entries` have expired, so they must be valid at any time. */
export function createTimeline(
  tab: keyof TabRoutes,
  entries: WidgetEntry[],
  finalCells: WidgetCell[],
): WidgetTimeline {
  return {
    link: tabLink(tab),
    entries: [...entries, { expiresAt: null, cells: finalCells }],
  };
}
