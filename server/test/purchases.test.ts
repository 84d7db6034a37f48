import assert from "node:assert/strict";
import { X509Certificate } from "node:crypto";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after, test } from "node:test";

import { localReceipt } from "../../dev/backend/localReceipts.ts";
import { createAppleChecker } from "../src/purchases/apple.ts";
import { createStoreChecker } from "../src/purchases/stores.ts";
import { signUp, tally, times } from "./support/api.ts";
import { createChain } from "./support/appleChain.ts";
import { listenAs } from "./support/phone.ts";
import { startInstance } from "./support/process.ts";
import { withServer } from "./support/server.ts";

const { root, receipt } = createChain();
const server = withServer({
  checkReceipt: createAppleChecker({
    rootCertificate: root.der,
    appleId: 1234,
    onlineChecks: false,
  }),
});
const supports = async (person) =>
  (await person.call("sync")).profile.supporter;

const folder = mkdtempSync(join(tmpdir(), "stores-"));
after(() => rmSync(folder, { recursive: true }));

function fileWith(name, content) {
  writeFileSync(join(folder, name), content);
  return join(folder, name);
}

test("restoring moves a purchase, and the profile that loses it is told", async () => {
  const [mia, tom] = await times(2, () => signUp(server.url));
  await mia.call("recordPurchase", receipt());
  const line = await listenAs(mia);
  await tom.call("recordPurchase", receipt({ transactionId: "2000002" }));
  await line.next("sync");
  assert.deepEqual([await supports(mia), await supports(tom)], [false, true]);
});

test("a refused receipt makes no supporter", async () => {
  const mia = await signUp(server.url);
  assert.equal(
    await mia.outcome("recordPurchase", createChain().receipt()),
    "receipt_refused",
  );
  assert.equal(await supports(mia), false);
});

test("of many who record one purchase at once, one keeps it", async () => {
  const people = await times(10, () => signUp(server.url));
  const shared = receipt({ originalTransactionId: "3000001" });
  await Promise.all(people.map(({ call }) => call("recordPurchase", shared)));
  assert.deepEqual(tally(await Promise.all(people.map(supports))), {
    true: 1,
    false: 9,
  });
});

test("the production server refuses the local receipt, and any store that it has no settings for", async (t) => {
  const { url } = await startInstance(t, server.databaseUrl, {
    APPLE_APP_ID: "",
    APPLE_ROOT_CERTIFICATE_FILE: "",
    GOOGLE_SERVICE_ACCOUNT_FILE: "",
  });
  const mia = await signUp(url);
  for (const refused of [localReceipt("mia"), receipt()])
    assert.equal(
      await mia.outcome("recordPurchase", refused),
      "receipt_refused",
    );
  assert.equal(await supports(mia), false);
});

test("Apple's root may be DER or PEM, and Google's key may have a byte-order mark", async () => {
  const key = JSON.stringify({
    client_email: "clock@example.test",
    private_key: root.privateKey,
  });
  for (const certificate of [
    root.der,
    new X509Certificate(root.der).toString(),
  ]) {
    const check = await createStoreChecker({
      APPLE_APP_ID: "1234",
      APPLE_ROOT_CERTIFICATE_FILE: fileWith("root", certificate),
      GOOGLE_SERVICE_ACCOUNT_FILE: fileWith("key", `\ufeff${key}`),
    });
    await assert.rejects(
      check({ ...localReceipt("mia"), store: "apple" }),
      /App Store did not sign/,
    );
  }
});

test("a wrong or lone setting stops the start, by name", async () => {
  for (const [name, value] of [
    ["APPLE_APP_ID", "1234"],
    ["APPLE_APP_ID", "app.socialclock"],
    ["APPLE_ROOT_CERTIFICATE_FILE", fileWith("lone", root.der)],
    ["APPLE_ROOT_CERTIFICATE_FILE", join(folder, "missing")],
    [
      "GOOGLE_SERVICE_ACCOUNT_FILE",
      fileWith("cut", '{"client_email":"a","private_key":"secret"}'),
    ],
  ]) {
    await assert.rejects(
      createStoreChecker({ [name]: value }),
      ({ message }) => message.includes(name) && !message.includes("secret"),
    );
  }
});
