import { useState } from "react";
import { useForm } from "@tanstack/react-form";

import { useComplaint } from "../form-complaint";
import type { TableDraft } from "./draft";

export function useTableForm(
  draft: TableDraft,
  onSubmit: (draft: TableDraft) => void,
) {
  const [defaultValues] = useState(draft);
  return useForm({
    defaultValues,
    onSubmit: ({ value }) => onSubmit(value),
    onSubmitInvalid: useComplaint(),
  });
}

export type TableFormApi = ReturnType<typeof useTableForm>;
