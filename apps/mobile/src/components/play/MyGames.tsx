import type { ReactNode } from "react";
import { View } from "react-native";

import type { Game } from "@edgeball/contract/games";
import type { MatchRequest } from "@edgeball/contract/requests";
import { MAX_OPEN_REQUESTS } from "@edgeball/rules/requests";
import { hasEnded } from "@edgeball/rules/time";

import { useNow } from "../../lib/clock";
import { openRecordMatch, proposeRematch } from "../../lib/matches/actions";
import { openScreen } from "../../lib/navigation";
import { useAgenda } from "../../lib/play/queries";
import { useRequestActions } from "../../lib/requests/actions";
import { useOverlays } from "../../lib/runtime/hooks";
import { firstName } from "../../lib/words/players";
import { capitalised, dotted } from "../../lib/words/text";
import { dayAndTime } from "../../lib/words/time";
import { Avatar, IconAvatar } from "../Avatar";
import { useGameMenu } from "../games/game-menu";
import { MenuButton } from "../Header";
import { IconButton } from "../IconButton";
import {
  HourglassIcon,
  PencilSimpleIcon,
  RepeatIcon,
  ShareNetworkIcon,
  XIcon,
} from "../icons";
import { Row } from "../Row";
import { Section } from "../Section";

function GameRow({ game }: { game: Game }): ReactNode {
  return (
    <Row
      leading={<Avatar player={game.partner} size={36} />}
      title={dayAndTime(game.startsAt)}
      subtitleLines={1}
      subtitle={dotted(`With ${firstName(game.partner)}`, game.location.name)}
      actions={<MenuButton {...useGameMenu(game)} />}
      onPress={() => openScreen("chat", game.chatId)}
    />
  );
}

function FinishedGameRow({ game }: { game: Game }): ReactNode {
  const name = firstName(game.partner);
  return (
    <Row
      leading={<Avatar player={game.partner} size={36} />}
      title="Record match"
      tone="accent"
      subtitleLines={1}
      subtitle={dotted(`You played ${name}`, game.location.name)}
      actions={
        <IconButton
          icon={RepeatIcon}
          label={`Rematch with ${name}`}
          onPress={() => proposeRematch(game.chatId)}
        />
      }
      onPress={() => openRecordMatch(game.partner)}
    />
  );
}

function OpenRequestRow({ request }: { request: MatchRequest }): ReactNode {
  const { menu } = useOverlays();
  const actions = useRequestActions();
  const openMenu = (): void =>
    menu("Your request", [
      {
        label: "Edit",
        icon: PencilSimpleIcon,
        onPress: () => actions.edit(request),
      },
      {
        label: "Share link",
        icon: ShareNetworkIcon,
        onPress: () => actions.share(request),
      },
      {
        label: "Post again",
        icon: RepeatIcon,
        onPress: () => actions.postAgain(request),
      },
      {
        label: "Cancel request",
        icon: XIcon,
        destructive: true,
        onPress: () => actions.cancel(request),
      },
    ]);

  return (
    <Row
      leading={<IconAvatar icon={HourglassIcon} color="amber" size={36} />}
      title={dayAndTime(request.startsAt)}
      subtitleLines={1}
      subtitle={dotted("Open", request.location.name)}
      actions={
        <MenuButton label="Options for your request" onPress={openMenu} />
      }
      onPress={() => openScreen("request", request.id)}
    />
  );
}

export function MyGames(): ReactNode {
  const now = useNow();
  const { postAgain } = useRequestActions();
  const agenda = useAgenda().data;
  if (!agenda) return null;

  const games = agenda.games.filter((game) => !hasEnded(game, now));
  const open = agenda.openRequests.filter((request) => !hasEnded(request, now));
  const repeatable =
    games.length + open.length === 0 ? agenda.lastRequest : null;
  const rows = games.length + open.length + agenda.gamesToRecord.length;
  if (rows === 0 && !repeatable) return null;

  return (
    <View className="pb-4">
      <Section
        label="My games"
        aside={
          open.length > 0 &&
          `${open.length} of ${MAX_OPEN_REQUESTS} requests open`
        }
      >
        {agenda.gamesToRecord.map((game) => (
          <FinishedGameRow key={game.id} game={game} />
        ))}
        {games.map((game) => (
          <GameRow key={game.id} game={game} />
        ))}
        {open.map((request) => (
          <OpenRequestRow key={request.id} request={request} />
        ))}
        {repeatable && (
          <Row
            leading={<IconAvatar icon={RepeatIcon} color="accent" size={36} />}
            title="Post again"
            subtitleLines={1}
            subtitle={dotted(
              capitalised(repeatable.type),
              repeatable.location.name,
            )}
            onPress={() => postAgain(repeatable)}
          />
        )}
      </Section>
    </View>
  );
}
