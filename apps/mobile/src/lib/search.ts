import { useState } from "react";
import { useDebounce } from "use-debounce";

export interface Search {
  text: string;
  setText(text: string): void;
  /** The text, once typing has paused. */
  q: string;
}

export function useSearch(): Search {
  const [text, setText] = useState("");
  const [q] = useDebounce(text.trim(), 200);
  return { text, setText, q: text ? q : "" };
}
