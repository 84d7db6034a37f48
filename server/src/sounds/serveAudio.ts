import { randomUUID } from "node:crypto";
import { extname, parse } from "node:path";

import multipart from "@fastify/multipart";
import {
  audioRoutes,
  limits,
  parseRequest,
  Refusal,
  type SoundFormat,
} from "@social-clock/contract";
import type { FastifyError, FastifyInstance, FastifyRequest } from "fastify";
import * as v from "valibot";

import type { Context } from "../context.ts";
import { callOf, routeOptions } from "../http/serve.ts";
import { inspectAudio, soundTooLarge } from "./inspectAudio.ts";
import { addSound, readSound, requireUploader } from "./sounds.ts";

const mediaTypes: Record<SoundFormat, string> = {
  mp3: "audio/mpeg",
  m4a: "audio/mp4",
  aac: "audio/aac",
  wav: "audio/wav",
  flac: "audio/flac",
  ogg: "audio/ogg",
};

const { uploadSound, downloadSound } = audioRoutes;
const NamedUpload = v.required(uploadSound.input, ["name"]);

function nameFrom(filename: string): string {
  return [...parse(filename).name].slice(0, limits.soundNameLength).join("");
}

async function readForm(request: FastifyRequest) {
  const declared = Number(request.headers["content-length"]);
  if (declared > limits.soundBytes + limits.requestBytes) throw soundTooLarge();
  const fields: Record<string, unknown> = {};
  let bytes: Buffer | undefined;
  try {
    for await (const part of request.parts()) {
      if (part.type === "field") fields[part.fieldname] = part.value;
      else {
        bytes = await part.toBuffer();
        if (part.filename) fields.name ??= nameFrom(part.filename);
      }
    }
  } catch (error) {
    const { code, message } = error as FastifyError;
    if (code === "FST_REQ_FILE_TOO_LARGE") throw soundTooLarge();
    throw new Refusal(
      "invalid",
      `request: must be a form with one file (${message})`,
    );
  }
  if (!bytes) throw new Refusal("invalid", "file: is missing", "file");
  return { fields, bytes };
}

/** A plugin, so that no other route takes multipart. */
export async function serveAudio(
  app: FastifyInstance,
  { context }: { context: Context },
): Promise<void> {
  await app.register(multipart, {
    limits: {
      fileSize: limits.soundBytes,
      files: 1,
      parts: 10,
      fieldSize: 1000,
    },
  });

  app.route<{ Params: object }>({
    ...routeOptions("uploadSound"),
    async handler(request) {
      const { groupId } = parseRequest(uploadSound.input, request.params);
      const call = callOf(context, "uploadSound", request);
      // First, so that nobody else's file is held in memory or parsed.
      await requireUploader(groupId, call);
      const { fields, bytes } = await readForm(request);
      const { id = randomUUID(), name } = parseRequest(NamedUpload, {
        ...fields,
        groupId,
      });
      const facts = await inspectAudio(bytes);
      return addSound({ groupId, id, name, bytes, ...facts }, call);
    },
  });

  app.route({
    ...routeOptions("downloadSound"),
    async handler(request, reply) {
      const { id } = parseRequest(downloadSound.input, request.params);
      const call = callOf(context, "downloadSound", request);
      const { fileKey, bytes } = await readSound(id, call);
      reply.headers({
        "content-type": mediaTypes[extname(fileKey).slice(1) as SoundFormat],
        "x-content-type-options": "nosniff",
        "cache-control": "no-store",
      });
      return bytes;
    },
  });
}
