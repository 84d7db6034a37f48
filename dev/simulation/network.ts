import {
  isRefusal,
  type PushMessage,
  Refusal,
  type RouteName,
} from "@social-clock/contract";

import { callTimeoutMs } from "../../clients/httpBackend";
import type { Backend } from "../../src/core/platform/backend";
import type { Connect } from "../phone/radio";
import type { Environment } from "./environment";
import type { Random } from "./random";

const readRoutes: RouteName[] = [
  "time",
  "sync",
  "previewGroup",
  "listActivity",
];

/** One phone's link to the backend. While `isDegraded`, it loses, delays, repeats and reorders messages. */
export function createNetwork(
  { time, connect, serverWrites, count }: Environment,
  random: Random,
  onRequest: (route: RouteName, input: object) => void,
) {
  const sleep = (durationMs: number) =>
    new Promise<void>((resolve) => time.after(durationMs, resolve));

  function injectFault(name: string, percent: number): boolean {
    const isInjected = network.isDegraded && random.nextBoolean(percent);
    if (isInjected) count(`fault: ${name}`);
    return isInjected;
  }

  const pickLatencyMs = () =>
    injectFault("message delayed", 50)
      ? random.nextInteger(500, 9000)
      : random.nextInteger(20, 120);

  async function rejectAfterTimeout(): Promise<never> {
    await sleep(callTimeoutMs);
    throw new Error(`No response within ${callTimeoutMs} ms`);
  }

  function recordWrites(backend: Backend): Backend["call"] {
    return async (route, input, options) => {
      if (readRoutes.includes(route))
        return backend.call(route, input, options);
      const write = {
        at: time.now(),
        route,
        input,
        idempotencyKey: options?.idempotencyKey,
      };
      try {
        const output = await backend.call(route, input, options);
        serverWrites.push({ ...write, output });
        return output;
      } catch (error) {
        serverWrites.push({
          ...write,
          refusalCode: isRefusal(error) ? error.code : "internal",
        });
        throw error;
      }
    };
  }

  function addRequestFaults(call: Backend["call"]): Backend["call"] {
    return async (route, input, options) => {
      onRequest(route, input);
      if (injectFault("request lost", 15)) return rejectAfterTimeout();
      await sleep(pickLatencyMs());
      if (injectFault("server unavailable", 5))
        throw new Refusal("unavailable", "Injected 503");

      const callWithoutResponse = () =>
        call(route, input, options).catch(() => undefined);
      if (injectFault("request repeated", 15))
        time.after(pickLatencyMs(), callWithoutResponse);
      if (injectFault("response lost", 20))
        return callWithoutResponse().then(rejectAfterTimeout);
      return call(route, input, options).finally(() => sleep(pickLatencyMs()));
    };
  }

  function addPushFaults(handler: (message: PushMessage) => void) {
    return (message: PushMessage) => {
      if (injectFault("push lost", 30)) return;
      time.after(pickLatencyMs(), () => handler(message));
      if (injectFault("push repeated", 20))
        time.after(pickLatencyMs(), () => handler(message));
    };
  }

  const connectWithFaults: Connect = (phone) => {
    const { backend, push } = connect(phone);
    return {
      backend: { ...backend, call: addRequestFaults(recordWrites(backend)) },
      push: {
        ...push,
        onMessage: (handler) => push.onMessage(addPushFaults(handler)),
      },
    };
  };

  const network = { isDegraded: false, connect: connectWithFaults };
  return network;
}
