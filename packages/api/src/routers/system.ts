import { readArticle } from "../services/about";
import { checkHealth } from "../services/health";
import { readPhoto } from "../services/photos";
import { anyone, done } from "./gates";

export const systemRoutes = {
  health: anyone.system.health.handler(({ context }) =>
    done(checkHealth(context)),
  ),
  about: anyone.system.about.handler(({ context, input }) =>
    readArticle(context, input.topic),
  ),
  // Private, so that no shared cache outlives a photo's removal.
  photo: anyone.system.photo.handler(async ({ context, input }) => ({
    headers: { "cache-control": "private, max-age=604800, immutable" },
    body: await readPhoto(context, input.id),
  })),
};
