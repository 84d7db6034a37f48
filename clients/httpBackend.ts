import {
  audioRoutes,
  Refusal,
  RefusalBody,
  routes,
} from "@social-clock/contract";
import type * as v from "valibot";

import type { Backend, CallOptions } from "../src/core/platform/backend";
import type { Files } from "../src/core/platform/files";
import { readJson } from "./readJson";

export const callTimeoutMs = 20_000;
export const transferTimeoutMs = 120_000;

interface Route<Output extends v.GenericSchema> {
  method: string;
  path: string;
  output: Output;
}

/** Android's fetch never gives up by itself. */
function within<T>(ms: number, work: (signal: AbortSignal) => Promise<T>) {
  const controller = new AbortController();
  return new Promise<T>((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new Error(`The server did not answer within ${ms / 1000} s`));
      controller.abort();
    }, ms);
    work(controller.signal)
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}

/** A page from a proxy or a captive portal, whatever its status, is neither a yes nor a no. */
function readReply<Output extends v.GenericSchema>(
  { path, output }: Route<Output>,
  { status, body }: { status: number; body: string },
): v.InferOutput<Output> {
  if (status >= 200 && status < 300) {
    const reply = readJson(output, body);
    if (reply) return reply;
  }
  const said = readJson(RefusalBody, body);
  const refusal = said && new Refusal(said.code, said.message, said.field);
  if (refusal?.status === status) throw refusal;
  throw new Error(`Unreadable reply to ${path}, with status ${status}`);
}

function headersFor({ token, idempotencyKey }: CallOptions) {
  const headers: Record<string, string> = {};
  if (token) headers.Authorization = `Bearer ${token}`;
  if (idempotencyKey) headers["Idempotency-Key"] = idempotencyKey;
  return headers;
}

function queryOf(fields: Record<string, unknown>): string {
  const pairs = Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`);
  return pairs.length > 0 ? `?${pairs.join("&")}` : "";
}

export function createHttpBackend(
  baseUrl: string,
  files: Pick<Files, "upload" | "download">,
): Backend {
  /** Fills the path's parameters, and gives the fields that are left. */
  function locate(path: string, input: object) {
    const rest: Record<string, unknown> = { ...input };
    const filled = path.replace(/:(\w+)/g, (_, name: string) => {
      const value = encodeURIComponent(String(rest[name]));
      delete rest[name];
      return value;
    });
    return { url: baseUrl.replace(/\/$/, "") + filled, rest };
  }

  function send<Output extends v.GenericSchema>(
    route: Route<Output>,
    input: object,
    options: CallOptions,
  ) {
    return within(callTimeoutMs, async (signal) => {
      const { method } = route;
      const { url, rest } = locate(route.path, input);
      const headers = headersFor(options);
      const response = await (method === "GET" || method === "DELETE"
        ? fetch(url + queryOf(rest), { method, headers, signal })
        : fetch(url, {
            method,
            headers: { ...headers, "Content-Type": "application/json" },
            body: JSON.stringify(rest),
            signal,
          }));
      const { status } = response;
      return readReply(route, { status, body: await response.text() });
    });
  }

  return {
    call: (name, input, options = {}) =>
      send<(typeof routes)[typeof name]["output"]>(
        routes[name],
        input,
        options,
      ),

    async uploadSound({ groupId, file, ...fields }, { token, onProgress }) {
      const route = audioRoutes.uploadSound;
      const { url } = locate(route.path, { groupId });
      const headers = headersFor({ token });
      const reply = await within(transferTimeoutMs, () =>
        files.upload({ url, headers, fields, file, onProgress }),
      );
      return readReply(route, reply);
    },

    async downloadSound({ id, toPath }, options) {
      const route = audioRoutes.downloadSound;
      const { url } = locate(route.path, { id });
      const { status } = await within(transferTimeoutMs, () =>
        files.download({ url, headers: headersFor(options), toPath }),
      );
      if (status === 200) return;
      // A failed download keeps no body, so ask again to learn whether the no was our server's.
      await send(route, { id }, options);
      throw new Error(`The download failed with status ${status}`);
    },
  };
}
