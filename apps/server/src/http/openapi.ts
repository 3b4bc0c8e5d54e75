import { OpenAPIGenerator } from "@orpc/openapi";
import { ZodToJsonSchemaConverter } from "@orpc/zod/zod4";

import { contract } from "@edgeball/contract";

export const describeApi = (publicUrl: string): Promise<unknown> =>
  new OpenAPIGenerator({
    schemaConverters: [new ZodToJsonSchemaConverter()],
  }).generate(contract, {
    info: {
      title: "Edgeball",
      version: "1",
      description:
        "An error is `{code, message}`, with a message fit to show. A POST takes an optional `Idempotency-Key` header.",
    },
    servers: [{ url: `${publicUrl}/api` }],
    security: [{ session: [] }],
    components: {
      securitySchemes: { session: { type: "http", scheme: "bearer" } },
    },
  });
