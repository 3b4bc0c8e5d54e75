import type { AboutTopic, Article } from "@edgeball/contract/about";

import type { Context, Operator } from "../../context";
import { communityRules } from "./community-rules";
import { dataCredits } from "./data-credits";
import { deletionGuide } from "./deletion-guide";
import { privacyNotice } from "./privacy-notice";
import { supportGuide } from "./support-guide";

const ARTICLES: Record<AboutTopic, (operator?: Operator) => Article> = {
  rules: communityRules,
  privacy: privacyNotice,
  "delete-account": deletionGuide,
  support: supportGuide,
  credits: dataCredits,
};

export const readArticle = (ctx: Context, topic: AboutTopic): Article =>
  ARTICLES[topic](ctx.operator);
