import type { ReactNode } from "react";

import { REQUEST_TYPES, type RequestType } from "@edgeball/rules/requests";

import { capitalised } from "../../lib/words/text";
import { Tag, type TagProps } from "../Tag";

export const TYPE_OPTIONS = REQUEST_TYPES.map((value) => ({
  value,
  label: capitalised(value),
}));

const TONES: Record<RequestType, TagProps["tone"]> = {
  match: "accent",
  training: "blue",
  casual: "green",
};

export function TypeTag({ type }: { type: RequestType }): ReactNode {
  return <Tag label={capitalised(type)} tone={TONES[type]} />;
}
