import assert from "node:assert/strict";
import { rename, rm } from "node:fs/promises";
import { join } from "node:path";
import { test } from "node:test";

import { createWorld } from "../../dev/phone/world";
import { startDevServer } from "../../dev/server/startDevServer";
import { startCluster } from "../../server/test/support/cluster.ts";
import { waitUntil } from "../../server/test/support/server.ts";
import {
  addAlarm,
  alarmOn,
  editAlarm,
  noticesOn,
  setOffline,
  stateOf,
} from "../core/sync/scene";
import { createConnector } from "./support/phones";

/** The procedures of docs/hosting.md. Each takes a backup and returns the function that restores it. */
const backupMethods = {
  async pg_dump({ url, directory, runProgram }) {
    const dumpFile = join(directory, "social-clock.dump");
    await runProgram("pg_dump", "--format=custom", `--file=${dumpFile}`, url);
    const options = [
      "--clean",
      "--if-exists",
      "--no-owner",
      "--single-transaction",
    ];
    return () =>
      runProgram("pg_restore", ...options, `--dbname=${url}`, dumpFile);
  },

  async pg_basebackup({
    url,
    directory,
    dataDirectory,
    runProgram,
    start,
    stop,
  }) {
    const backupDirectory = join(directory, "backup");
    await runProgram(
      "pg_basebackup",
      `--dbname=${url}`,
      `--pgdata=${backupDirectory}`,
      "--checkpoint=fast",
      "--no-sync",
    );
    return async () => {
      await stop("immediate");
      await rm(dataDirectory, { recursive: true });
      await rename(backupDirectory, dataDirectory);
      await start();
    };
  },
};

for (const [methodName, createBackup] of Object.entries(backupMethods)) {
  test(`restoring a ${methodName} backup with phones attached`, async (t) => {
    const { time, openPhone } = createWorld();
    const cluster = await startCluster(t);
    const server = await startDevServer({
      databaseUrl: cluster.url,
      now: time.now,
      logLevel: "silent",
    });
    const phones = [];
    t.after(() => {
      phones.forEach((phone) => phone.kill());
      return server.close();
    });
    async function addPhone() {
      const phone = await openPhone({
        connect: createConnector(server.url, time),
      });
      phones.push(phone);
      return Object.assign(phone, { time });
    }

    const anna = await addPhone();
    const ben = await addPhone();
    const group = await anna.core.sync.call("createGroup", {
      id: anna.core.newId(),
      name: "Family",
    });
    const invitation = { code: group.inviteCode };
    const schoolId = await addAlarm(anna, group.id, { hour: 7 });
    await ben.core.sync.call("joinGroup", invitation);
    const restoreBackup = await createBackup(cluster);

    // The backup lacks Cleo's profile, the Gym alarm and version 2 of the School alarm.
    await time.advance(60_000);
    await editAlarm(anna, schoolId, { hour: 8 });
    const gymId = await addAlarm(anna, group.id, { label: "Gym" });
    const cleo = await addPhone();
    const cleoId = stateOf(cleo).profile.id;
    await cleo.core.sync.call("joinGroup", invitation);
    await waitUntil(() => alarmOn(ben, gymId));
    await setOffline(ben);
    await editAlarm(ben, schoolId, { label: "Edited offline" });

    await restoreBackup();

    // Virtual time is paused, so no poll fires: only the socket can trigger these syncs.
    await t.test(
      "a connected phone returns to the backup's state",
      async () => {
        await waitUntil(() => !alarmOn(anna, gymId), 30_000);
        assert.equal(alarmOn(anna, schoolId).hour, 7);
      },
    );

    await t.test("an alarm that the backup lacks leaves a notice", () => {
      const labels = noticesOn(anna, "alarmLost").map(
        ({ alarm }) => alarm.label,
      );
      assert.deepEqual(labels, ["Gym"]);
    });

    await t.test(
      "a profile that the backup lacks registers again under its id",
      async () => {
        await waitUntil(() => !stateOf(cleo).groups[group.id], 30_000);
        await cleo.core.sync.call("joinGroup", invitation);
        assert.ok(stateOf(cleo).groups[group.id].members[cleoId]);
      },
    );

    await t.test(
      "an edit queued on a lost version does not overwrite the edit that reuses its number",
      async () => {
        await time.advance(60_000);
        await editAlarm(anna, schoolId, { hour: 6, minute: 30 });
        await setOffline(ben, false);
        await ben.core.sync.refresh();

        const { version, hour, label } = alarmOn(ben, schoolId);
        assert.deepEqual(
          { version, hour, label },
          { version: 2, hour: 6, label: "School" },
        );
        assert.equal(noticesOn(ben, "refused").length, 1);
      },
    );

    await t.test(
      "every phone rings at the time set after the restore",
      async () => {
        await waitUntil(() =>
          phones.every((phone) => alarmOn(phone, schoolId).hour === 6),
        );
        await time.advanceTo("2027-01-11T06:30:01+01:00");
        assert.deepEqual(
          phones.map((phone) => phone.sounding().length),
          [1, 1, 1],
        );
      },
    );
  });
}
