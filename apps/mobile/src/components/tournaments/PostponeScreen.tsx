import { useState, type ReactNode } from "react";
import { useForm } from "@tanstack/react-form";

import type { Tournament } from "@edgeball/contract/tournaments";

import { useAction } from "../../lib/action";
import { fieldProps } from "../../lib/forms";
import { goBack } from "../../lib/navigation";
import { useApi } from "../../lib/runtime/hooks";
import {
  postponedSchedule,
  scheduleFields,
  validSchedule,
} from "../../lib/tournaments/draft";
import { useTournament } from "../../lib/tournaments/queries";
import { dayAndTime } from "../../lib/words/time";
import { InfoIcon } from "../icons";
import { Note } from "../Note";
import { Body, DetailScreen, Footer } from "../Screen";
import { Loaded } from "../States";
import { ScheduleField } from "./ScheduleField";

function PostponeForm({ tournament }: { tournament: Tournament }): ReactNode {
  const [defaultValues] = useState(() => ({
    schedule: postponedSchedule(tournament, new Date()),
  }));
  const form = useForm({
    defaultValues,
    onSubmit({ value }): void {
      save.run({ id: tournament.id, ...scheduleFields(value.schedule) });
    },
  });
  const save = useAction(useApi().tournaments.postpone.call, {
    refresh: ["tournaments"],
    retry: form.handleSubmit,
    onDone: goBack,
  });

  return (
    <>
      <Body>
        <Note
          icon={InfoIcon}
          text={`Planned: ${dayAndTime(tournament.startsAt)}. Entrants keep their places, and are told the new start.`}
        />
        <form.Field name="schedule" validators={validSchedule(tournament)}>
          {(field) => (
            <ScheduleField {...fieldProps(field)} before={tournament} />
          )}
        </form.Field>
      </Body>
      <Footer
        label="Save new time"
        needsServer
        busy={save.isBusy}
        onPress={form.handleSubmit}
      />
    </>
  );
}

export function PostponeScreen({ id }: { id: string }): ReactNode {
  return (
    <DetailScreen title="Postpone">
      <Loaded query={useTournament(id)} skeleton={{ shape: "form", count: 3 }}>
        {(tournament) => <PostponeForm tournament={tournament} />}
      </Loaded>
    </DetailScreen>
  );
}
