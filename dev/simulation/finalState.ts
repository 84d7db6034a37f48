import { inspect } from "node:util";

import type { Core } from "../../src/core/core";
import { alarmsOf } from "../../src/core/sync/view";
import { selectRoster } from "../../src/features/roster/services/roster";
import type { SimulatedFiles } from "../phone/fileSystem";
import type { Environment } from "./environment";
import { isInjectedFault } from "./faultInjector";
import { dayMs } from "./oracle/tolerances";
import type { FinalState, PhoneTrace } from "./oracle/trace";
import type { Participant } from "./participant";
import { listOsTargets, listSounds } from "./recorder";

/** Longer than a request timeout and than the undo delay of a deletion. */
const syncRoundMs = 30_000;
const maxSyncRoundCount = 10;

/** Leaves permissions as they are, so that the rosters also have phones that cannot ring. */
function endFaults({
  phone,
  injector,
  network,
  changeDevice,
  openApp,
}: Participant) {
  changeDevice(() => {
    injector.boundariesUntilDeath = Infinity;
    injector.storageFailurePercent = 0;
    network.isDegraded = false;
    if (phone.data.power === "off") phone.powerOn();
    if (phone.data.power === "locked") phone.unlock();
    phone.setAirplane(false);
  });
  openApp(dayMs);
}

/** Ends all faults, and syncs until a whole round causes no write. Resolves to false if that never happens. */
export async function syncUntilQuiescent(
  { time, serverWrites }: Environment,
  participants: Participant[],
) {
  await time.advance(1);
  participants.forEach(endFaults);
  await time.advance(syncRoundMs);
  for (let round = 0; round < maxSyncRoundCount; round++) {
    const writeCount = serverWrites.length;
    for (const { phone } of participants) phone.send({ type: "foreground" });
    await time.advance(syncRoundMs);
    if (serverWrites.length === writeCount) return true;
  }
  return false;
}

function listArmedRosterEntries({
  store,
  time,
}: Core): FinalState["armedRosterEntries"] {
  return Object.keys(alarmsOf(store.get())).flatMap((alarmId) =>
    (selectRoster(store.get(), alarmId, time.server())?.next ?? [])
      .filter(({ status }) => status === "armed")
      .map(({ member }) => ({ alarmId, profileId: member.id })),
  );
}

async function readFinalState(
  { connect }: Environment,
  { phone, recorder }: Participant,
): Promise<FinalState> {
  const { core } = phone;
  const { outbox, notices } = core.store.get();
  const { backend } = connect({
    keystore: core.services.keystore,
    files: core.services.files as SimulatedFiles,
  });
  return {
    view: recorder.readView(core),
    queuedWriteCount: outbox.length,
    reportedRefusalKeys: notices.flatMap(({ type, id }) =>
      type === "refused" ? id.replace("refused:", "") : [],
    ),
    armedRosterEntries: listArmedRosterEntries(core),
    osTargets: listOsTargets(phone),
    serverSnapshot: await backend.call(
      "sync",
      { cursor: null },
      { token: phone.data.keystore?.token ?? undefined },
    ),
  };
}

export async function readPhoneTrace(
  environment: Environment,
  participant: Participant,
): Promise<PhoneTrace> {
  const { phone, cap, recorder } = participant;
  return {
    name: phone.name,
    isAndroid: phone.data.model === "android",
    cap,
    overCapCount: phone.os.overCap,
    unexpectedErrors: phone.app.crashes
      .filter(({ error }) => !isInjectedFault(error))
      .map(({ error, where }) => `${where}: ${inspect(error)}`),
    events: [...recorder.events],
    sounds: listSounds(phone, environment.time.now()),
    finalState: await readFinalState(environment, participant),
  };
}
