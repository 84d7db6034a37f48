import { get, set } from "idb-keyval";

import { createHttpBackend } from "../../clients/httpBackend";
import { createSocketPush } from "../../clients/socketPush";
import { createFakeBackend, type FakeBackend } from "../backend/fakeBackend";
import type { Connect } from "../phone/radio";
import { browserTime, tellServerTheTime } from "./browserTime";
import { apiPath, type DevStatus, statusPath } from "./devApi";

export interface ChosenBackend extends DevStatus {
  kind: "server" | "fake";
  fake: FakeBackend | null;
  connect: Connect;
}

declare global {
  interface Window {
    chosenBackend?: Promise<ChosenBackend>;
  }
}

const choiceKey = "backend";
const fakeKey = "fakeBackend";

async function choose(): Promise<ChosenBackend> {
  const [reply] = await Promise.all([fetch(statusPath), tellServerTheTime()]);
  const { problem } = (await reply.json()) as DevStatus;
  if (!problem && localStorage.getItem(choiceKey) !== "fake") {
    const url = window.location.origin + apiPath;
    const connect: Connect = ({ keystore, files }) => ({
      backend: createHttpBackend(url, files),
      push: createSocketPush(url, keystore),
    });
    return { kind: "server", problem, fake: null, connect };
  }
  const fake = createFakeBackend({
    clock: browserTime,
    saved: await get(fakeKey),
  });
  window.setInterval(() => set(fakeKey, fake.save()), 500);
  return { kind: "fake", problem, fake, connect: fake.connect };
}

/** Phones in frames share the backend of the page around them. */
export function chosenBackend(): Promise<ChosenBackend> {
  return (window.parent.chosenBackend ??= choose());
}

export function switchBackend(kind: ChosenBackend["kind"]) {
  localStorage.setItem(choiceKey, kind);
  window.location.reload();
}
