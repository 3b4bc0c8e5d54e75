import { useRef, useState, type ReactNode } from "react";
import { Keyboard } from "react-native";
import { useForm, useStore } from "@tanstack/react-form";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

import {
  requestNote,
  type RequestForm as Fields,
  type MatchRequest,
} from "@edgeball/contract/requests";
import { MAX_NOTE_LENGTH } from "@edgeball/rules/requests";
import { characterCount } from "@edgeball/rules/text";

import { useAction } from "../../lib/action";
import { useMe } from "../../lib/auth/me";
import { fieldProps, required, textProps } from "../../lib/forms";
import { useLeaveGuard } from "../../lib/leave-guard";
import { formOf, type RequestDraft } from "../../lib/requests/draft";
import { validWindow } from "../../lib/requests/when";
import { useApi, useOverlays } from "../../lib/runtime/hooks";
import { Choice } from "../Choice";
import { Body, Footer } from "../Screen";
import { Section } from "../Section";
import { TableField } from "../tables/TableField";
import { TextField } from "../TextField";
import { BandField } from "./BandField";
import { DraftNotes, LimitNote } from "./DraftNotes";
import { TYPE_OPTIONS } from "./RequestType";
import { WhenField } from "./WhenField";

export function RequestForm({
  draft,
  editing,
}: {
  draft: RequestDraft;
  editing?: MatchRequest;
}): ReactNode {
  const me = useMe();
  const { requests } = useApi();
  const { toast } = useOverlays();
  const [defaultValues] = useState(draft);
  const body = useRef<KeyboardAwareScrollViewRef>(null);

  const form = useForm({
    defaultValues,
    onSubmit({ value }): void {
      if (value.table) save.run(formOf(value, value.table, me.rating));
    },
    // From the note, the table's and the time's errors are out of sight.
    onSubmitInvalid({ value }): void {
      Keyboard.dismiss();
      if (requestNote.safeParse(value.note).error) body.current?.scrollToEnd();
      else body.current?.scrollTo({ y: 0 });
    },
  });
  const values = useStore(form.store, (state) => state.values);
  const leave = useLeaveGuard(values.note !== defaultValues.note);
  const save = useAction(
    (fields: Fields, options) =>
      editing
        ? requests.update.call({ ...fields, id: editing.id })
        : requests.create.call(fields, options),
    {
      refresh: ["requests", "games"],
      retry: form.handleSubmit,
      onDone() {
        leave();
        toast({
          text: editing
            ? "Your request is updated."
            : "Posted. We'll tell you when someone joins.",
        });
      },
    },
  );

  return (
    <>
      <Body ref={body}>
        {!editing && <LimitNote />}
        <form.Field name="type">
          {(field) => (
            <Section label="Type">
              <Choice
                options={TYPE_OPTIONS}
                value={field.state.value}
                onChange={field.handleChange}
              />
            </Section>
          )}
        </form.Field>
        <form.Field name="table" validators={required("Choose a table.")}>
          {(field) => <TableField {...fieldProps(field)} />}
        </form.Field>
        <form.Field name="when" validators={validWindow(editing)}>
          {(field) => <WhenField {...fieldProps(field)} />}
        </form.Field>
        <form.Field name="band">
          {(field) => (
            <BandField
              label="Wanted rating"
              value={field.state.value}
              onChange={field.handleChange}
            />
          )}
        </form.Field>
        <form.Field name="note" validators={{ onChange: requestNote }}>
          {(field) => (
            <TextField
              {...textProps(field)}
              label="Note (optional)"
              aside={`${characterCount(field.state.value)} / ${MAX_NOTE_LENGTH}`}
              placeholder="Best of five? Need a bat?"
              multiline
            />
          )}
        </form.Field>
        <DraftNotes draft={values} editingId={editing?.id} />
      </Body>
      <Footer
        label={editing ? "Save changes" : "Post request"}
        needsServer
        busy={save.isBusy}
        onPress={form.handleSubmit}
      />
    </>
  );
}
