import type { ReactNode } from "react";
import { router } from "expo-router";

import { counted } from "@edgeball/rules/text";

import { useChat } from "../../lib/chat/hooks";
import { PlayerRow } from "../people/PlayerRow";
import { Body, DetailScreen, Footer } from "../Screen";
import { Section } from "../Section";
import { Loaded } from "../States";

export function MembersScreen({ id }: { id: string }): ReactNode {
  return (
    <DetailScreen title="Members">
      <Loaded query={useChat(id)} skeleton={{}}>
        {({ name, kind, members }) => (
          <>
            <Body>
              <Section label={name} aside={counted(members.length, "player")}>
                {members.map((member) => (
                  <PlayerRow key={member.id} player={member} />
                ))}
              </Section>
            </Body>
            {kind === "group" && (
              <Footer
                label="Add friends"
                onPress={() => router.push(`/chat/${id}/add`)}
              />
            )}
          </>
        )}
      </Loaded>
    </DetailScreen>
  );
}
