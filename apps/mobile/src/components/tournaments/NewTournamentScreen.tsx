import { useRef, useState, type ReactNode } from "react";
import { useForm, useStore } from "@tanstack/react-form";
import { router } from "expo-router";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

import { tournamentName } from "@edgeball/contract/tournaments";

import { useAction } from "../../lib/action";
import { useMe } from "../../lib/auth/me";
import { useComplaint } from "../../lib/form-complaint";
import { fieldProps, required, textProps } from "../../lib/forms";
import { useLeaveGuard } from "../../lib/leave-guard";
import { useApi, useOverlays } from "../../lib/runtime/hooks";
import {
  blankTournament,
  tournamentFields,
  validSchedule,
} from "../../lib/tournaments/draft";
import { useShowTournament } from "../../lib/tournaments/queries";
import { Choice } from "../Choice";
import { BEST_OF_OPTIONS } from "../matches/ScoreForm";
import { BandField } from "../requests/BandField";
import { Body, DetailScreen, Footer } from "../Screen";
import { Section } from "../Section";
import { TableField } from "../tables/TableField";
import { TextField } from "../TextField";
import {
  FieldSizeField,
  FORMAT_OPTIONS,
  VISIBILITY_OPTIONS,
} from "./FormatFields";
import { RecruitSwitch } from "./RecruitSwitch";
import { ScheduleField } from "./ScheduleField";

export function NewTournamentScreen(): ReactNode {
  const me = useMe();
  const { toast } = useOverlays();
  const complain = useComplaint();
  const body = useRef<KeyboardAwareScrollViewRef>(null);
  const [defaultValues] = useState(() => blankTournament(new Date()));

  const form = useForm({
    defaultValues,
    onSubmit({ value: { table, ...draft } }): void {
      if (table) create.run(tournamentFields({ ...draft, table }, me.rating));
    },
    onSubmitInvalid(attempt) {
      body.current?.scrollTo({ y: 0 });
      complain(attempt);
    },
  });
  const values = useStore(form.store, (state) => state.values);
  const leave = useLeaveGuard(values.name !== "");
  const show = useShowTournament();
  const create = useAction(useApi().tournaments.create.call, {
    refresh: ["tournaments", "chats"],
    retry: form.handleSubmit,
    onDone(tournament) {
      show(tournament);
      leave(() => router.replace(`/tournament/${tournament.id}`));
      toast({ text: "Created. Join it if you want to play too." });
    },
  });

  return (
    <DetailScreen title="New tournament">
      <Body ref={body}>
        <form.Field name="name" validators={{ onSubmit: tournamentName }}>
          {(field) => (
            <TextField
              {...textProps(field)}
              label="Name"
              placeholder="Saturday Cup"
              autoCapitalize="words"
            />
          )}
        </form.Field>
        <Section label="Who can see it">
          <Choice
            options={VISIBILITY_OPTIONS}
            value={values.visibility}
            onChange={(choice) => form.setFieldValue("visibility", choice)}
          />
        </Section>
        <form.Field name="table" validators={required("Choose a table.")}>
          {(field) => <TableField {...fieldProps(field)} />}
        </form.Field>
        <form.Field name="schedule" validators={validSchedule()}>
          {(field) => <ScheduleField {...fieldProps(field)} />}
        </form.Field>
        <Section label="Format">
          <Choice
            options={FORMAT_OPTIONS}
            value={values.format}
            onChange={(format) => form.setFieldValue("format", format)}
          />
          <Choice
            options={BEST_OF_OPTIONS}
            value={values.bestOf}
            onChange={(bestOf) => form.setFieldValue("bestOf", bestOf)}
          />
        </Section>
        <FieldSizeField
          format={values.format}
          value={values.maxPlayers}
          onChange={(size) => form.setFieldValue("maxPlayers", size)}
        />
        <BandField
          label="Rating range"
          value={values.band}
          onChange={(band) => form.setFieldValue("band", band)}
        />
        <RecruitSwitch
          visibility={values.visibility}
          recruit={values.recruit}
          onChange={(recruit) => form.setFieldValue("recruit", recruit)}
        />
      </Body>
      <Footer
        label="Create tournament"
        needsServer
        busy={create.isBusy}
        onPress={form.handleSubmit}
      />
    </DetailScreen>
  );
}
