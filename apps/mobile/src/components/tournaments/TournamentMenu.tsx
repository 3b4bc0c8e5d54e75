import type { ReactNode } from "react";

import type { Tournament } from "@edgeball/contract/tournaments";
import { isOver, isUpcoming } from "@edgeball/rules/tournaments";

import { useOverlays } from "../../lib/runtime/hooks";
import { openDirections } from "../../lib/tables/directions";
import { useTournamentActions } from "../../lib/tournaments/actions";
import { useParticipant } from "../../lib/tournaments/queries";
import { inviteAndChat } from "../events/event-looks";
import { MenuButton } from "../Header";
import {
  CalendarIcon,
  MapPinIcon,
  NavigationArrowIcon,
  ProhibitIcon,
  SignOutIcon,
} from "../icons";

export function TournamentMenu({
  tournament,
}: {
  tournament: Tournament;
}): ReactNode {
  const { name, status, location, myEntry } = tournament;
  const { menu } = useOverlays();
  const actions = useTournamentActions(tournament);
  const mayManage = useParticipant(tournament).isOrganiser && !isOver(status);

  const open = (): void =>
    menu(name, [
      ...inviteAndChat("tournament", tournament),
      {
        label: "Directions",
        icon: NavigationArrowIcon,
        onPress: () => openDirections(location),
      },
      mayManage &&
        isUpcoming(status) && {
          label: "Postpone",
          icon: CalendarIcon,
          onPress: actions.postpone,
        },
      mayManage && {
        label: "Move to another table",
        icon: MapPinIcon,
        onPress: actions.moveTable,
      },
      myEntry === "entered" &&
        status === "running" && {
          label: "Leave tournament",
          icon: SignOutIcon,
          destructive: true,
          onPress: actions.leave,
        },
      mayManage && {
        label: "Cancel tournament",
        icon: ProhibitIcon,
        destructive: true,
        onPress: actions.cancel,
      },
    ]);

  return <MenuButton onPress={open} />;
}
