import type { ReactNode } from "react";

import type { Player } from "@edgeball/contract/profiles";
import { MAX_LEAGUE_MEMBERS } from "@edgeball/rules/leagues";

import { useAction } from "../../lib/action";
import { useMe } from "../../lib/auth/me";
import { openInvite } from "../../lib/invites/invitations";
import { useLeague } from "../../lib/leagues/queries";
import { useApi, useOverlays } from "../../lib/runtime/hooks";
import { ratingLine } from "../../lib/words/players";
import { dotted } from "../../lib/words/text";
import { IconButton } from "../IconButton";
import { UserMinusIcon } from "../icons";
import { PlayerRow } from "../people/PlayerRow";
import { Body, DetailScreen, Footer } from "../Screen";
import { Section } from "../Section";
import { Loaded } from "../States";

function RemoveButton({
  leagueId,
  member,
}: {
  leagueId: string;
  member: Player;
}): ReactNode {
  const { confirm } = useOverlays();
  const remove = useAction(useApi().leagues.removeMember.call, {
    refresh: ["leagues"],
  });
  const ask = (): void =>
    confirm({
      title: `Remove ${member.displayName}?`,
      text: "They leave the league and its chat, and their results stay. To keep them from joining again, renew the code under Invite.",
      label: "Remove member",
      destructive: true,
      onConfirm: () => remove.run({ id: leagueId, profileId: member.id }),
    });
  return (
    <IconButton
      icon={UserMinusIcon}
      label={`Remove ${member.displayName}`}
      disabled={remove.isBusy}
      onPress={ask}
    />
  );
}

export function LeagueMembersScreen({ id }: { id: string }): ReactNode {
  const me = useMe();
  return (
    <DetailScreen title="Members">
      <Loaded query={useLeague(id)} skeleton={{}}>
        {({ name, ownerId, members }) => (
          <>
            <Body>
              <Section
                label={name}
                aside={`${members.length} of ${MAX_LEAGUE_MEMBERS}`}
              >
                {members.map((member) => (
                  <PlayerRow
                    key={member.id}
                    player={member}
                    subtitle={dotted(
                      member.id === ownerId && "Organiser",
                      ratingLine(member),
                    )}
                    selected={member.id === me.id}
                    actions={
                      me.id === ownerId &&
                      member.id !== ownerId && (
                        <RemoveButton leagueId={id} member={member} />
                      )
                    }
                  />
                ))}
              </Section>
            </Body>
            <Footer
              label="Invite players"
              onPress={() => openInvite("league", id)}
            />
          </>
        )}
      </Loaded>
    </DetailScreen>
  );
}
