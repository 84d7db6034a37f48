import assert from "node:assert/strict";
import { test } from "node:test";

import { createAppleChecker } from "../src/purchases/apple.ts";
import { createChain } from "./support/appleChain.ts";

const { root, receipt } = createChain();
const check = createAppleChecker({
  rootCertificate: root.der,
  appleId: 1234,
  onlineChecks: false,
});

test("a restored purchase is the same purchase", async () => {
  for (const transactionId of ["2000001", "2000002"]) {
    assert.deepEqual(await check(receipt({ transactionId })), {
      transactionId: "Production:2000001",
    });
  }
});

test("App Review's sandbox purchase is accepted, apart from any real one", async () => {
  assert.deepEqual(await check(receipt({ environment: "Sandbox" })), {
    transactionId: "Sandbox:2000001",
  });
});

for (const [what, refused] of Object.entries({
  "under another root": createChain().receipt(),
  "under another root, in the sandbox": createChain().receipt({
    environment: "Sandbox",
  }),
  "signed with another key": receipt({}, root.privateKey),
  "signed after its certificate ran out": receipt({
    signedDate: Date.UTC(2029, 0),
  }),
  "from Xcode": receipt({ environment: "Xcode" }),
  "for another app": receipt({ bundleId: "app.other" }),
  "for another product": receipt({ productId: "app.socialclock.other" }),
  "that was refunded": receipt({ revocationDate: Date.UTC(2027, 0, 10) }),
  "that is no transaction": { store: "apple", proof: "made-up" },
})) {
  test(`a receipt ${what} is refused`, () =>
    assert.rejects(check(refused), { code: "receipt_refused" }));
}
