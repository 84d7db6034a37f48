import assert from "node:assert/strict";
import { subscribe } from "node:diagnostics_channel";
import { test } from "node:test";

import { client, signUp, times } from "./support/api.ts";
import { asSupporter, furnishedGroup, request } from "./support/scene.ts";
import { withServer } from "./support/server.ts";

const served = [];
subscribe("fastify.initialization", ({ fastify }) => {
  fastify.addHook("onRoute", ({ method, url, config }) => {
    served.push(config?.name ?? `${method} ${url}`);
  });
});
const server = withServer();

const callers = ["owner", "admin", "member", "removed", "stranger", "no token"];
const upTo = (last) => callers.slice(0, callers.indexOf(last) + 1);
const anyone = () => callers;
const signedIn = () => upTo("stranger");
const members = () => upTo("member");
const editors = (policy) => upTo(policy === "everyone" ? "member" : "admin");
const theOwner = () => upTo("owner");

const allowed = {
  time: anyone,
  register: anyone,
  updateProfile: signedIn,
  deleteProfile: signedIn,
  signOut: signedIn,
  recordPurchase: signedIn,
  sync: signedIn,
  createGroup: signedIn,
  previewGroup: signedIn,
  joinGroup: signedIn,
  updateGroup: theOwner,
  deleteGroup: theOwner,
  regenerateCode: theOwner,
  handOver: theOwner,
  setRole: theOwner,
  removeMember: theOwner,
  leaveGroup: () => ["admin", "member"],
  listActivity: members,
  putAlarm: editors,
  deleteAlarm: editors,
  putChoice: members,
  postResponse: members,
  putReport: members,
  putPreset: editors,
  deletePreset: editors,
  startCountdown: members,
  changeCountdown: editors,
  uploadSound: members,
  downloadSound: members,
  deleteSound: editors,
};
const publicPaths = ["/openapi.json", "/health", "/ready"];

function expected(name, policy, caller) {
  if (allowed[name](policy).includes(caller)) return "200";
  if (caller === "no token") return "401 unauthorized";
  return caller === "owner" ? "409 owner_must_hand_over" : "403 forbidden";
}

const newCast = () =>
  times(6, async () => asSupporter(await signUp(server.url)));

async function tryAs(caller, name, editPolicy, cast) {
  const [owner, admin, member, removed, stranger, bystander] = cast;
  const { groupId, inputs } = await furnishedGroup(
    owner,
    bystander,
    admin,
    member,
    removed,
  );
  await owner.call("setRole", { groupId, profileId: admin.id, role: "admin" });
  await owner.call("removeMember", { groupId, profileId: removed.id });
  const { inviteCode } = await owner.call("updateGroup", {
    groupId,
    editPolicy,
  });
  const input = {
    ...inputs[name],
    ...(inputs[name].code && { code: inviteCode }),
  };
  const person =
    { owner, admin, member, removed, stranger }[caller] ?? client(server.url);

  const before = await bystander.snapshot(groupId);
  const reply = await request(person, name, input);
  const text = await reply.text();
  if (name === "sync")
    assert.equal(text.includes(groupId), members().includes(caller));
  if (reply.ok) return String(reply.status);
  assert.deepEqual(
    await bystander.snapshot(groupId),
    before,
    "a refusal changes nothing",
  );
  return `${reply.status} ${JSON.parse(text).code}`;
}

test("every route that is served has a row", () => {
  const rows = [
    ...Object.keys(allowed),
    ...publicPaths.map((path) => `GET ${path}`),
  ];
  assert.deepEqual(served.sort(), rows.sort());
});

test("the description and the probes need no token", async () => {
  for (const path of publicPaths)
    assert.equal((await fetch(server.url + path)).status, 200);
});

for (const name of Object.keys(allowed)) {
  test(`${name} is open to those it should be, under both edit policies`, async () => {
    // The callers run concurrently, so they share profiles only if the route changes none.
    const changesProfile = [
      "updateProfile",
      "signOut",
      "deleteProfile",
    ].includes(name);
    const sharedCast = await newCast();
    for (const policy of ["everyone", "admins"]) {
      await times(callers.length, async (index) => {
        const caller = callers[index];
        const cast = changesProfile ? await newCast() : sharedCast;
        const outcome = await tryAs(caller, name, policy, cast);
        assert.deepEqual(
          [policy, caller, outcome],
          [policy, caller, expected(name, policy, caller)],
        );
      });
    }
  });
}
