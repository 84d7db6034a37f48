import swagger from "@fastify/swagger";
import {
  openRoutes,
  RefusalBody,
  type RouteName,
} from "@social-clock/contract";
import { type JsonSchema, toJsonSchema } from "@valibot/to-json-schema";
import type { FastifyInstance, FastifySchema } from "fastify";
import type * as v from "valibot";

import { allRoutes, type AnyRouteName } from "./call.ts";
import { WriteHeaders } from "./serve.ts";

const audio = { type: "string", format: "binary" } as const;

function convert(schema: v.GenericSchema): JsonSchema {
  // Checks that JSON Schema cannot say, such as a known zone, are left out.
  const converted = toJsonSchema(schema, {
    target: "draft-2020-12",
    errorMode: "ignore",
    // JSON Schema's lengths count code points too.
    overrideAction: ({ valibotAction: action, jsonSchema }) =>
      action.type === "max_code_points" && "requirement" in action
        ? { ...jsonSchema, maxLength: Number(action.requirement) }
        : undefined,
  });
  delete converted.$schema;
  return converted;
}

function pick(schema: JsonSchema, wanted: (field: string) => boolean) {
  const fields = Object.entries(schema.properties ?? {});
  return {
    type: "object",
    properties: Object.fromEntries(fields.filter(([field]) => wanted(field))),
    required: schema.required?.filter(wanted) ?? [],
  };
}

function describe(name: AnyRouteName): FastifySchema {
  const { method, path, summary, input, output } = allRoutes[name];
  const fields = convert(input);
  const inPath = (field: string) => path.split("/").includes(`:${field}`);
  const rest = pick(fields, (field) => !inPath(field));
  const open = openRoutes.includes(name as RouteName);
  const reads = method === "GET" || name === "sync" || name === "previewGroup";
  if (name === "uploadSound") {
    rest.properties.file = audio;
    rest.required.push("file");
  }
  return {
    operationId: name,
    summary,
    security: open ? [] : [{ token: [] }],
    params: pick(fields, inPath),
    [method === "GET" || method === "DELETE" ? "querystring" : "body"]: rest,
    ...(!open && !reads && { headers: convert(WriteHeaders) }),
    ...(name === "uploadSound" && { consumes: ["multipart/form-data"] }),
    response: {
      200: {
        description: "Success",
        ...(name === "downloadSound"
          ? { content: { "audio/*": { schema: audio } } }
          : convert(output)),
      },
      default: { description: "A refusal", ...convert(RefusalBody) },
    },
  };
}

/** Describes the routes that are registered after it, from the contract's schemas. */
export async function serveOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Social Clock", version: "1.0.0" },
      components: {
        securitySchemes: { token: { type: "http", scheme: "bearer" } },
      },
    },
    transform({ url, route }) {
      const name = route.config?.name;
      return { url, schema: name ? describe(name) : { hide: true } };
    },
  });
  app.get("/openapi.json", async () => app.swagger());
}
