import type { ReactNode } from "react";
import { Linking, View } from "react-native";

import type {
  Approval,
  TableDetail,
  TableEdit,
  TableFacts,
} from "@edgeball/contract/locations";
import { CONFIRMATIONS_NEEDED, movedPin } from "@edgeball/rules/tables";

import { useAction } from "../../lib/action";
import { useApi, useOverlays } from "../../lib/runtime/hooks";
import { mapLink } from "../../lib/tables/directions";
import { changesInWords } from "../../lib/tables/words";
import { Button } from "../Button";
import { Card } from "../Card";
import { ArrowSquareOutIcon, CheckIcon } from "../icons";
import { Tag } from "../Tag";
import { Text } from "../Text";

interface Props {
  tag: string;
  approval: Approval;
  children: ReactNode;
}

function ApprovalCard({ tag, approval, children }: Props): ReactNode {
  const { confirmations, addressUnchecked } = approval;
  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Tag label={tag} tone="amber" />
        <Text size="sm" tone="muted">
          {confirmations} of {CONFIRMATIONS_NEEDED} confirmations
        </Text>
      </View>
      <View className="flex-row gap-1">
        {Array.from({ length: CONFIRMATIONS_NEEDED }, (_, index) => (
          <View
            key={index}
            className={`h-1 flex-1 ${index < confirmations ? "bg-amber" : "bg-edge"}`}
          />
        ))}
      </View>
      {addressUnchecked && (
        <Text size="sm" tone="amber">
          Address unchecked: we have no street data here to test the pin
          against.
        </Text>
      )}
      {children}
    </Card>
  );
}

function pendingInWords({ isMine, confirmedByMe }: Approval): string {
  const rule = `It goes on the map once ${CONFIRMATIONS_NEEDED} players confirm it or a moderator approves it.`;
  if (isMine) return `You added this table, and can play here already. ${rule}`;
  return `${confirmedByMe ? "You confirmed" : "A player added"} this table. ${rule}`;
}

export function PendingCard({ table }: { table: TableDetail }): ReactNode {
  return (
    <ApprovalCard tag="Unconfirmed" approval={table}>
      <Text size="sm">{pendingInWords(table)}</Text>
    </ApprovalCard>
  );
}

function EditAnswer({ id, edit }: { id: string; edit: TableEdit }): ReactNode {
  const { locations } = useApi();
  const { toast, confirm } = useOverlays();
  const withdraw = useAction(locations.withdrawEdit.call, {
    refresh: ["locations"],
  });
  const vouch = useAction(locations.confirmEdit.call, {
    refresh: ["locations"],
    onDone: () => toast({ text: "Thanks for confirming." }),
  });
  const look = {
    variant: "secondary",
    size: "card",
    needsServer: true,
  } as const;

  return edit.isMine ? (
    <Button
      {...look}
      label="Withdraw edit"
      busy={withdraw.isBusy}
      onPress={() =>
        confirm({
          title: "Withdraw your edit?",
          text: "The table stays as it is.",
          label: "Withdraw",
          destructive: true,
          onConfirm: () => withdraw.run({ id }),
        })
      }
    />
  ) : (
    <Button
      {...look}
      label={edit.confirmedByMe ? "You confirmed this edit" : "Confirm edit"}
      icon={CheckIcon}
      disabled={edit.confirmedByMe}
      busy={vouch.isBusy}
      onPress={() =>
        confirm({
          title: "Is this edit right?",
          text: "Confirm only what you have seen yourself.",
          label: "Yes, it's right",
          onConfirm: () => vouch.run({ id, editId: edit.id }),
        })
      }
    />
  );
}

export function EditCard({
  table,
  edit,
}: {
  table: TableFacts;
  edit: TableEdit;
}): ReactNode {
  const pin = movedPin(edit.changes);
  return (
    <ApprovalCard
      tag={edit.isMine ? "Your edit" : "Suggested edit"}
      approval={edit}
    >
      {changesInWords(table, edit.changes).map(({ label, before, after }) => (
        <View key={label}>
          <Text size="xs" tone="muted">
            {label}
          </Text>
          <Text medium>
            {before ? <Text tone="muted">{before} → </Text> : null}
            {after}
          </Text>
        </View>
      ))}
      {pin && (
        <Button
          label="See the new spot"
          icon={ArrowSquareOutIcon}
          variant="secondary"
          size="card"
          onPress={() => Linking.openURL(mapLink(pin))}
        />
      )}
      <EditAnswer id={table.id} edit={edit} />
    </ApprovalCard>
  );
}
