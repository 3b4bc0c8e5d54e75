import type { ArticleSection } from "@edgeball/contract/about";

import type { Operator } from "../../context";

export const mailLink = (operator?: Operator): ArticleSection["link"] =>
  operator && { label: operator.email, url: `mailto:${operator.email}` };
