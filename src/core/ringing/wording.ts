import { occurrenceKey } from "@social-clock/contract";
import type { TFunction } from "i18next";

import type { Occurrence } from "../../models/Ledger";
import type { Notice } from "../../models/Notice";
import { tabLink } from "../../models/routes";
import type { State } from "../../models/State";
import type { Files } from "../platform/files";
import type { LocalNotification } from "../platform/notifications";
import type { Alert } from "../platform/scheduler";
import { memoise } from "../storage/selector";
import { selectFormat } from "../time/format";
import { localTime } from "../time/zones";
import { idFor } from "./ids";
import { actionsFor, snoozesLeft } from "./occurrence";
import { ringTimeoutMs } from "./rules";
import type { WaitingSnooze } from "./selectors";
import { soundSource } from "./sounds";
import { phaseText, titleOf } from "./texts";

export type Wording = ReturnType<typeof createWording>;
export type MissedNotice = Extract<Notice, { type: "missed" }>;

/** The instant is part of it, so that a notification that names a wrong time is taken down. */
export function upcomingId(occurrenceId: string, dueAt: number): string {
  return idFor(occurrenceId, `upcoming${dueAt}`);
}

const line = (...parts: (string | false | undefined)[]) =>
  parts.filter(Boolean).join(" · ");

/** Caches the results of `t`: every plan translates the same few keys, and i18next is slow without a JIT. */
const createCachedTranslator = memoise((t: TFunction, _locale: string) => {
  const translations = new Map<string, unknown>();
  return ((...args: Parameters<TFunction>) => {
    const key = JSON.stringify(args);
    if (!translations.has(key)) translations.set(key, t(...args));
    return translations.get(key);
  }) as TFunction;
});

/** All that the OS shows of rings, in the user's language. */
export function createWording(
  state: State,
  translate: TFunction,
  files: Pick<Files, "soundPath">,
) {
  const t = createCachedTranslator(translate, state.live.locale);
  const format = selectFormat(state, translate);
  const titles = t("rings.actions", { returnObjects: true });
  const timeAt = (at: number) => format.time(localTime(at, state.live.zone));
  const groupName = ({ groupId }: Occurrence) =>
    state.groups[groupId ?? ""]?.group.name;
  const warning = ({ together }: Occurrence) =>
    together && t("rings.stopsEveryone");

  function summary(ring: Occurrence) {
    if (ring.kind !== "timer") return timeAt(ring.dueAt);
    return ring.phase ? phaseText(ring.phase, t) : t("rings.timeUp");
  }

  return {
    alert: (ring: Occurrence): Alert => ({
      target: ring.id,
      title: titleOf(ring, t),
      body: line(summary(ring), groupName(ring), warning(ring)),
      buttons: actionsFor(ring).map((id) => ({
        id,
        title:
          id === "dismiss" && ring.kind !== "alarm" ? titles.stop : titles[id],
      })),
      openTitle: ring.together || ring.extendable ? titles.open : null,
      sound: soundSource(state, ring.soundId, files),
      volume: state.settings.volume,
      vibrate: ring.vibrate,
      snoozeMin: ring.snoozeMin,
      snoozesLeft: snoozesLeft(ring),
      timeoutMs: ringTimeoutMs,
    }),
    upcoming: (ring: Occurrence, date: string): LocalNotification => ({
      id: upcomingId(ring.id, ring.dueAt),
      category: "upcoming",
      title: titleOf(ring, t),
      body: line(
        t("rings.upcoming", { time: timeAt(ring.dueAt) }),
        groupName(ring),
      ),
      link: tabLink("Alarms"),
      target: occurrenceKey(ring.sourceId, date),
      buttons: [{ id: "skip", title: titles.skip }],
    }),
    snoozed: (ring: WaitingSnooze): LocalNotification => ({
      id: idFor(ring.id, "snoozed"),
      category: "running",
      title: titleOf(ring, t),
      body: line(
        t("rings.snoozed", { time: timeAt(ring.ringsAt) }),
        warning(ring),
      ),
      link: tabLink("Alarms"),
      target: ring.id,
      buttons: [{ id: "dismiss", title: titles.dismiss }],
      ongoing: true,
      ticker: { direction: "down", at: ring.ringsAt },
    }),
    missed: ({
      id,
      subject,
      label,
      dueAt,
    }: MissedNotice): LocalNotification => ({
      id: idFor(id, dueAt),
      category: "missed",
      title: t(`rings.missed.${subject}`),
      body: line(timeAt(dueAt), label),
      link: tabLink(subject === "alarm" ? "Alarms" : "Timers"),
    }),
    runningOut: (): LocalNotification => ({
      id: idFor("schedule:", "runningOut"),
      category: "missed",
      title: t("rings.runningOut.title"),
      body: t("rings.runningOut.body"),
      link: tabLink("Alarms"),
    }),
  };
}
