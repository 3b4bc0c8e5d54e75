import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { useForm, useStore } from "@tanstack/react-form";
import { router } from "expo-router";

import { leagueForm, type LeagueForm } from "@edgeball/contract/leagues";
import { counted } from "@edgeball/rules/text";

import { useAction } from "../../lib/action";
import { useComplaint } from "../../lib/form-complaint";
import { useLeaveGuard } from "../../lib/leave-guard";
import { useApi, useOverlays } from "../../lib/runtime/hooks";
import { FriendChecklist } from "../people/FriendChecklist";
import { DetailScreen, Footer } from "../Screen";
import { Section } from "../Section";
import { LeagueFields } from "./LeagueFields";

const BLANK: LeagueForm = { name: "", description: "" };

export function NewLeagueScreen(): ReactNode {
  const { toast } = useOverlays();
  const [inviteeIds, setInviteeIds] = useState<string[]>([]);
  const form = useForm({
    defaultValues: BLANK,
    validators: { onSubmit: leagueForm },
    onSubmit: ({ value }): void => create.run({ ...value, inviteeIds }),
    onSubmitInvalid: useComplaint(),
  });
  const leave = useLeaveGuard(
    useStore(form.store, (state) => !state.isDefaultValue),
  );
  const create = useAction(useApi().leagues.create.call, {
    refresh: ["leagues"],
    retry: form.handleSubmit,
    onDone({ id }) {
      leave(() => router.replace(`/league/${id}`));
      toast({
        text:
          inviteeIds.length > 0
            ? `${counted(inviteeIds.length, "invitation")} sent.`
            : "Created. Now invite the others.",
      });
    },
  });

  return (
    <DetailScreen title="New league">
      <FriendChecklist
        value={inviteeIds}
        onChange={setInviteeIds}
        header={
          <View className="gap-5 pb-2">
            <LeagueFields form={form} />
            <Section
              label="Invite friends"
              aside={`${inviteeIds.length} chosen`}
              hint="Anyone else can join with the league's code."
            />
          </View>
        }
      />
      <Footer
        label="Create league"
        needsServer
        busy={create.isBusy}
        onPress={form.handleSubmit}
      />
    </DetailScreen>
  );
}
