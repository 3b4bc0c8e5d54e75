import { z } from "zod";

import { ABOUT_TOPICS, articleSchema } from "./about";
import { byId, done } from "./fields";
import { route } from "./route";

export const system = {
  health: route(
    "public",
    "GET",
    "/health",
    "Answer 200 while the database does",
  ).output(done),
  about: route(
    "public",
    "GET",
    "/about/{topic}",
    "Read the rules, the privacy notice or another public text",
  )
    .input(z.object({ topic: z.enum(ABOUT_TOPICS) }))
    .output(articleSchema),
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
