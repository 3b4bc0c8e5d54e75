import { z } from "zod";

import { byId, done } from "./fields";
import { route } from "./route";

export const system = {
  health: route(
    "public",
    "GET",
    "/health",
    "Answer 200 while the database does",
  ).output(done),
  photo: route("public", "GET", "/photos/{id}", "Read a photo")
    .route({ outputStructure: "detailed" })
    .input(byId)
    .output(
      z.object({
        headers: z.object({ "cache-control": z.string() }),
        body: z.file(),
      }),
    ),
};
