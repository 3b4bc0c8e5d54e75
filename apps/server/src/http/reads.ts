import type { ServerResponse } from "node:http";

import { JsonSchemaCoercer } from "@orpc/json-schema";
import { StandardBracketNotationSerializer } from "@orpc/openapi-client/standard";
import { StandardOpenAPIMatcher } from "@orpc/openapi/standard";
import {
  createProcedureClient,
  Procedure,
  type AnyProcedure,
} from "@orpc/server";
import { ZodToJsonSchemaConverter } from "@orpc/zod/zod4";
import { z } from "zod";

import { router, type Context } from "@edgeball/api";
import type { Call } from "@edgeball/api/routers/gates";

import { explain } from "./explain";
import { sendError, sendJson } from "./json";

type Read = (input: unknown, call: Call) => Promise<unknown>;

const brackets = new StandardBracketNotationSerializer();
const converter = new ZodToJsonSchemaConverter();
const coercer = new JsonSchemaCoercer();

function compileRead(procedure: AnyProcedure, context: Context): Read {
  const { inputSchema, outputSchema } = procedure["~orpc"];
  const [, shape] = converter.convert(inputSchema ?? z.unknown(), {
    strategy: "input",
  });
  const client = createProcedureClient(
    new Procedure({
      ...procedure["~orpc"],
      outputSchema: z.compile(outputSchema),
    }),
    { context: (call: Call) => ({ call, ...context }) },
  );
  return (input, call) =>
    client(coercer.coerce(shape, input), { context: call });
}

/**
 * Serves the GET routes that answer with JSON, from oRPC's own parts. Its whole handler spends time
 * on what only bodies, files and streams need. Resolves to false for any other path.
 */
export function createReadHandler(
  context: Context,
): (
  response: ServerResponse,
  address: { path: `/${string}`; query: string },
  call: Call,
) => Promise<boolean> {
  const matcher = new StandardOpenAPIMatcher({
    filter: ({ contract }) =>
      contract["~orpc"].route.outputStructure !== "detailed",
  });
  matcher.init(router);
  const reads = new Map<AnyProcedure, Read>();

  return async (response, { path, query }, call) => {
    const match = await matcher.match("GET", path);
    if (!match) return false;

    const { procedure, params } = match;
    const read = reads.get(procedure) ?? compileRead(procedure, context);
    reads.set(procedure, read);
    try {
      const fields = brackets.deserialize([...new URLSearchParams(query)]);
      sendJson(response, 200, await read({ ...fields, ...params }, call));
    } catch (error) {
      sendError(response, explain(error, match.path, context.log));
    }
    return true;
  };
}
