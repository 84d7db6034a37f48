import assert from "node:assert/strict";
import { once } from "node:events";
import { createServer } from "node:http";
import { after, test } from "node:test";

import { auth } from "@googleapis/androidpublisher";

import { createGoogleChecker } from "../src/purchases/google.ts";

let reply;
let asked;
const play = createServer((request, response) => {
  asked = [request.method, request.url, request.headers.authorization];
  if (!reply) return response.destroy();
  response.writeHead(reply.error?.code ?? 200, {
    "Content-Type": "application/json",
  });
  response.end(JSON.stringify(reply));
});
await once(play.listen(0, "127.0.0.1"), "listening");
after(() => play.close());

const check = createGoogleChecker({
  rootUrl: `http://127.0.0.1:${play.address().port}`,
  auth: new auth.OAuth2({ credentials: { access_token: "access" } }),
});

function checkWith(answer, proof = "token") {
  reply = answer;
  return check({ store: "google", proof });
}

test("it asks Google Play about our product, with the token as text", async () => {
  await checkWith({ purchaseState: 0 }, "a/../b?c#d");
  assert.deepEqual(asked, [
    "GET",
    "/androidpublisher/v3/applications/app.socialclock/purchases/products/app.socialclock.supporter/tokens/a%2F..%2Fb%3Fc%23d",
    "Bearer access",
  ]);
});

test("a purchase is known by its token, with or without an order", async () => {
  const first = await checkWith({ purchaseState: 0, orderId: "GPA.1" });
  assert.deepEqual(await checkWith({ purchaseState: 0 }), first);
  assert.notDeepEqual(await checkWith({ purchaseState: 0 }, "other"), first);
});

const failure = (code) => ({ error: { code, message: "Failed" } });

for (const [what, answer, code] of [
  ["a cancelled purchase", { purchaseState: 1 }, "receipt_refused"],
  ["an unpaid purchase", { purchaseState: 2 }, "purchase_pending"],
  [
    "another product",
    { purchaseState: 0, productId: "other" },
    "receipt_refused",
  ],
  ["a made-up token", failure(400), "receipt_refused"],
  ["a token that is gone", failure(410), "receipt_refused"],
  ["our own key being refused", failure(401), "unavailable"],
  ["an outage", failure(503), "unavailable"],
  ["a dropped connection", null, "unavailable"],
]) {
  test(`${what} is ${code}`, () => assert.rejects(checkWith(answer), { code }));
}
