import type { ReactNode } from "react";
import { useForm, useStore } from "@tanstack/react-form";

import { leagueForm, type League } from "@edgeball/contract/leagues";

import { useAction } from "../../lib/action";
import { useLeague } from "../../lib/leagues/queries";
import { useLeaveGuard } from "../../lib/leave-guard";
import { useApi } from "../../lib/runtime/hooks";
import { Body, DetailScreen, Footer } from "../Screen";
import { Loaded } from "../States";
import { LeagueFields } from "./LeagueFields";

function EditForm({
  league: { id, name, description },
}: {
  league: League;
}): ReactNode {
  const form = useForm({
    defaultValues: { name, description: description ?? "" },
    validators: { onSubmit: leagueForm },
    onSubmit: ({ value }): void => save.run({ id, ...value }),
  });
  const leave = useLeaveGuard(
    useStore(form.store, (state) => !state.isDefaultValue),
  );
  const save = useAction(useApi().leagues.update.call, {
    refresh: ["leagues"],
    retry: form.handleSubmit,
    onDone: () => leave(),
  });
  return (
    <>
      <Body>
        <LeagueFields form={form} />
      </Body>
      <Footer
        label="Save"
        needsServer
        busy={save.isBusy}
        onPress={form.handleSubmit}
      />
    </>
  );
}

export function EditLeagueScreen({ id }: { id: string }): ReactNode {
  return (
    <DetailScreen title="Edit league">
      <Loaded query={useLeague(id)} skeleton={{ shape: "form", count: 2 }}>
        {(league) => <EditForm league={league} />}
      </Loaded>
    </DetailScreen>
  );
}
