import type { ReactNode } from "react";

import type { Page } from "@edgeball/contract/fields";

import { NOT_KEPT } from "../../lib/moderation/queues";
import {
  complaintsInWords,
  confirmationsInWords,
} from "../../lib/moderation/words";
import { usePages, type Pages } from "../../lib/pages";
import { useApi } from "../../lib/runtime/hooks";
import { dotted } from "../../lib/words/text";
import { CheckCircleIcon } from "../icons";
import { PagedList } from "../PagedList";
import { DetailScreen } from "../Screen";
import { Empty } from "../States";
import { PlayerCaseRow, TableCaseRow } from "./CaseRows";
import { PendingEditCard } from "./EditCards";

interface Props<Item> {
  title: string;
  pages: Pages<Page<Item>>;
  /** What would bring something here. */
  whenEmpty: string;
  children(item: Item): ReactNode;
}

function QueueScreen<Item extends { id: string }>({
  title,
  pages,
  whenEmpty,
  children,
}: Props<Item>): ReactNode {
  return (
    <DetailScreen title={title}>
      <PagedList
        pages={pages}
        items={pages.data?.items}
        headingOf={() => "Longest waiting first"}
        renderItem={children}
        empty={
          <Empty
            icon={CheckCircleIcon}
            color="green"
            title="All clear"
            text={whenEmpty}
          />
        }
      />
    </DetailScreen>
  );
}

export function NewTablesScreen(): ReactNode {
  return (
    <QueueScreen
      title="New tables"
      pages={usePages(useApi().moderation.pendingTables, {}, NOT_KEPT)}
      whenEmpty="A table that a player adds waits here until it is confirmed or approved."
    >
      {(table) => (
        <TableCaseRow
          table={table}
          note={dotted(
            confirmationsInWords(table.confirmations),
            table.addressUnchecked && "address unchecked",
          )}
        />
      )}
    </QueueScreen>
  );
}

export function SuggestedEditsScreen(): ReactNode {
  return (
    <QueueScreen
      title="Suggested edits"
      pages={usePages(useApi().moderation.pendingEdits, {}, NOT_KEPT)}
      whenEmpty="A change that a player suggests waits here until it is confirmed or approved."
    >
      {(edit) => <PendingEditCard key={edit.id} edit={edit} />}
    </QueueScreen>
  );
}

export function ReportedTablesScreen(): ReactNode {
  return (
    <QueueScreen
      title="Reported tables"
      pages={usePages(useApi().moderation.reportedTables, {}, NOT_KEPT)}
      whenEmpty="When a player reports a table, it shows here."
    >
      {(table) => (
        <TableCaseRow table={table} note={complaintsInWords(table)} />
      )}
    </QueueScreen>
  );
}

export function ReportedPlayersScreen(): ReactNode {
  return (
    <QueueScreen
      title="Reported players"
      pages={usePages(useApi().moderation.reportedPlayers, {}, NOT_KEPT)}
      whenEmpty="When someone reports a player, they show here."
    >
      {(player) => (
        <PlayerCaseRow player={player} note={complaintsInWords(player)} />
      )}
    </QueueScreen>
  );
}
