import * as v from "valibot";

import { emptyState, StoredState } from "../../models/State";

/** Raise it, and migrate in `readRows`, when a released shape changes. */
const formatVersion = 1;
const versionKey = "formatVersion";
const setAsidePrefix = "setAside/";

/** A removed row is first overwritten with this, so that one atomic write holds a whole change. */
export const removedRow = "";

type Slice = keyof StoredState;
type Rows = Record<string, string>;

const slices = Object.keys(emptyState) as Slice[];

/** These have a row per item: an edit writes little, and a damaged row costs one item. */
function isTable(slice: Slice): slice is "alarms" | "groups" {
  return slice === "alarms" || slice === "groups";
}

const splitKey = (key: string) => key.split("/") as [Slice, string?];

/** What storage should hold under a key. */
export function rowOf(state: StoredState, key: string): string {
  const [slice, id = ""] = splitKey(key);
  const value = isTable(slice) ? state[slice][id] : state[slice];
  return value === undefined ? removedRow : JSON.stringify(value);
}

/** The rows that turn `before` into `after`. */
export function changedRows(before: StoredState, after: StoredState): Rows {
  const rows: Rows = {};
  for (const slice of slices) {
    if (before[slice] === after[slice]) continue;
    if (!isTable(slice)) {
      rows[slice] = rowOf(after, slice);
      continue;
    }
    for (const id of Object.keys({ ...before[slice], ...after[slice] })) {
      if (after[slice][id] !== before[slice][id])
        rows[`${slice}/${id}`] = rowOf(after, `${slice}/${id}`);
    }
  }
  return rows;
}

interface Reading {
  state: StoredState;
  /** To be written before anything else: the version mark, and unreadable rows under their new keys. */
  repairs: Rows;
  damaged: boolean;
}

/** Throws for a store of a later release, which this one must leave alone. */
export function readRows(rows: Rows, now: number): Reading {
  const { [versionKey]: version, ...data } = rows;
  if (Number(version) > formatVersion)
    throw new Error(`The store has format ${version}`);

  const state: StoredState = { ...emptyState, alarms: {}, groups: {} };
  const repairs: Rows =
    Number(version) === formatVersion
      ? {}
      : { [versionKey]: String(formatVersion) };
  let damaged = false;

  for (const [key, text] of Object.entries(data)) {
    if (text === removedRow || key.startsWith(setAsidePrefix)) continue;
    const [slice, id = ""] = splitKey(key);
    try {
      const value: unknown = JSON.parse(text);
      if (isTable(slice))
        Object.assign(state[slice], {
          [id]: v.parse(StoredState.entries[slice].value, value),
        });
      else
        Object.assign(state, {
          [slice]: v.parse(StoredState.entries[slice], value),
        });
    } catch {
      damaged = true;
      repairs[`${setAsidePrefix}${now}/${key}`] = text;
      repairs[key] = removedRow;
    }
  }

  if (damaged) {
    state.notices = [
      ...state.notices,
      { id: `setAside:${now}`, at: now, type: "dataSetAside" },
    ];
    repairs.notices = JSON.stringify(state.notices);
  }
  return { state, repairs, damaged };
}
