import { router } from "expo-router";

import type { AboutTopic } from "@edgeball/contract/about";

export const openArticle = (topic: AboutTopic): void =>
  router.push(`/info/${topic}`);
