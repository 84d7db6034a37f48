import * as v from "valibot";

import { limits } from "./limits.ts";
import { resolveZone } from "./zones.ts";

// Control characters, and halves of surrogate pairs, which UTF-8 cannot hold.
// eslint-disable-next-line no-control-regex
const unprintable = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\ud800-\udfff]/u;

function text(min: number, max: number) {
  return v.pipe(
    v.string("must be text"),
    v.trim(),
    v.minLength(min, "must not be empty"),
    v.maxCodePoints(max, `must be at most ${max} characters`),
    v.check(
      (value) => !unprintable.test(value),
      "must not hold control characters",
    ),
  );
}

export function whole(min: number, max: number) {
  const message = `must be a whole number from ${min} to ${max}`;
  return v.pipe(
    v.number(message),
    v.integer(message),
    v.minValue(min, message),
    v.maxValue(max, message),
  );
}

export const Id = v.pipe(
  v.string("must be a UUID"),
  v.uuid("must be a UUID"),
  v.toLowerCase(),
);

/** Milliseconds since 1970, UTC. */
export const Instant = whole(0, Date.UTC(2200, 0));

/** A version or a revision. */
export const Counter = whole(0, 2 ** 31 - 1);

export const IsoDate = v.pipe(
  v.string(),
  v.isoDate("must be a date such as 2027-01-31"),
  v.check(
    (date) => new Date(date).toJSON()?.startsWith(date),
    "must be a day of the calendar",
  ),
);

export const WallTime = v.pipe(
  v.string(),
  v.isoTime("must be a time such as 07:00"),
);

/** Any zone id. Replies use this, so that a zone new to a phone cannot void a sync. */
export const ZoneId = v.pipe(
  v.string(),
  v.regex(/^[A-Za-z][\w+/-]{0,63}$/, "must be an IANA time zone"),
);

export const KnownZone = v.pipe(
  ZoneId,
  v.check(
    (zone) => resolveZone(zone) !== undefined,
    "must be a known IANA time zone",
  ),
);

export const RecoverySecret = v.pipe(
  v.string("must be 64 hex digits"),
  v.regex(/^[\da-fA-F]{64}$/, "must be 64 hex digits"),
  v.toLowerCase(),
);

/** A built-in sound's name, or the id of an added one. */
export const SoundId = v.pipe(
  v.string(),
  v.regex(/^[a-z\d-]{1,36}$/, "must be a sound's id"),
);

export const DisplayName = text(1, limits.displayNameLength);
export const GroupName = text(1, limits.groupNameLength);
export const SoundName = text(1, limits.soundNameLength);
export const Label = text(0, limits.labelLength);
export const Duration = whole(1, limits.timerSeconds);

/** Where an alarm or saved timer belongs, and who last changed it. */
export const editable = {
  id: Id,
  /** Null for a personal one. */
  groupId: v.nullable(Id),
  /** Null, as is `updatedBy`, once that profile is deleted. */
  ownerProfileId: v.nullable(Id),
  updatedBy: v.nullable(Id),
  updatedAt: Instant,
  version: Counter,
};
