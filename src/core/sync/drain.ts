import type { OutboxEntry } from "../../models/Outbox";
import type { Context } from "../context";
import { isFinalRefusal, isRefusedAs } from "./failures";
import { createLane, type Lane } from "./lane";
import { acknowledge, refuse, releaseHolds } from "./outcomes";
import type { Session } from "./session";
import { targetId } from "./writes";

/** Short enough that a second try still stops the others' ring within 10 s. */
const answerResendDelayMs = 4000;

const isUnsentAnswer = ({ write, acknowledged }: OutboxEntry) =>
  write.route === "postResponse" && !acknowledged;

/** Oldest first, but an answer may be stopping other phones, so it waits only for its alarm to exist. */
function nextToSend(
  outbox: OutboxEntry[],
  failedGroups: ReadonlyMap<string, unknown>,
): OutboxEntry | undefined {
  const busy = new Set<string>();
  const unwritten = new Set<string>();
  let oldest: OutboxEntry | undefined;
  for (const entry of outbox) {
    const { write, acknowledged, heldUntil } = entry;
    if (acknowledged || failedGroups.has(write.input.groupId)) continue;
    const id = targetId(write);
    if (isUnsentAnswer(entry) && !unwritten.has(id)) return entry;
    if (heldUntil === undefined && !busy.has(id)) oldest ??= entry;
    busy.add(id);
    if (write.route === "putAlarm") unwritten.add(id);
  }
  return oldest;
}

interface DrainParts {
  session: Session;
  /** Neither of these rejects. */
  reload(): Promise<unknown>;
  onAcknowledged(): void;
}

/** Sends the outbox, one entry at a time. */
export function createDrain(
  context: Context,
  { session, reload, onAcknowledged }: DrainParts,
): Lane {
  const { services, store, time } = context;
  let cancelRelease: (() => void) | undefined;

  function releaseWhenDue() {
    cancelRelease?.();
    const now = time.steady();
    store.apply(releaseHolds(now));
    const holds = store
      .get()
      .outbox.flatMap(({ heldUntil }) => heldUntil ?? []);
    if (holds.length > 0)
      cancelRelease = services.clock.after(Math.min(...holds) - now, lane.run);
  }

  /** An answer is sent again after `answerResendDelayMs`, without waiting for the first request to time out. */
  async function sendRequest(entry: OutboxEntry): Promise<unknown> {
    const { write, key, precondition } = entry;
    const input = { ...write.input, ...precondition };
    const attempt = () => session.request(write.route, input, key);
    if (!isUnsentAnswer(entry)) return attempt();
    return new Promise((resolve, reject) => {
      const cancel = services.clock.after(answerResendDelayMs, () => {
        if (store.get().outbox.includes(entry)) attempt().then(resolve, reject);
      });
      attempt().then(resolve, reject).finally(cancel);
    });
  }

  async function send(entry: OutboxEntry) {
    try {
      await sendRequest(entry);
    } catch (error) {
      if (!isFinalRefusal(error)) throw error;
      // First, so that the alarm goes straight from my time to the one that stands.
      await reload();
      return store.apply(refuse(entry, error.code, time.wall()));
    }
    store.apply(acknowledge(entry));
    onAcknowledged();
  }

  async function drain() {
    // A write that the server fails on keeps back only its own group's.
    const failedGroups = new Map<string, unknown>();
    releaseWhenDue();
    for (;;) {
      const entry = nextToSend(store.get().outbox, failedGroups);
      if (!entry) break;
      await send(entry).catch((error: unknown) => {
        if (!isRefusedAs(error, "internal")) throw error;
        failedGroups.set(entry.write.input.groupId, error);
      });
    }
    const [failure] = failedGroups.values();
    if (failure) throw failure;
  }

  const lane = createLane(context, "sync.outbox", drain, () => {
    const { outbox, live } = store.get();
    return !live.foreground && outbox.some(isUnsentAnswer);
  });

  context.on(({ type }) => {
    if (type !== "launch" && type !== "background") return;
    // No Undo is on screen now, and a timer may never get to run.
    store.apply(releaseHolds(Infinity));
    if (type === "background") lane.run();
  });

  return lane;
}
