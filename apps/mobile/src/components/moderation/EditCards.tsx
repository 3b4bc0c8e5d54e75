import type { ReactNode } from "react";
import { Linking, View } from "react-native";

import type { ListedEdit } from "@edgeball/contract/moderation";
import { movedPin } from "@edgeball/rules/tables";
import { palette } from "@edgeball/ui";

import { useDecision } from "../../lib/moderation/decisions";
import { openReview } from "../../lib/moderation/queues";
import { confirmationsInWords } from "../../lib/moderation/words";
import { useIsCramped } from "../../lib/room";
import { mapLink } from "../../lib/tables/directions";
import { changesInWords } from "../../lib/tables/words";
import { dotted } from "../../lib/words/text";
import { dayName } from "../../lib/words/time";
import { Button, LinkButton } from "../Button";
import { Card } from "../Card";
import { CaretRightIcon } from "../icons";
import { Tag } from "../Tag";
import { Text } from "../Text";
import { Touch } from "../Touch";

function OldBesideNew({ edit }: { edit: ListedEdit }): ReactNode {
  const [pair, half] = useIsCramped()
    ? ["gap-1", ""]
    : ["flex-row gap-2.5", "flex-1"];
  return changesInWords(edit.table, edit.changes).map(
    ({ label, before = "As on the map", after }) => (
      <View key={label} accessible className="gap-1.5">
        <Text size="sm">{label}</Text>
        <View className={pair}>
          <View className={`${half} bg-page px-3 py-2`}>
            <Text size="xs" tone="muted">
              Now
            </Text>
            <Text size="sm" tone="muted">
              {before}
            </Text>
          </View>
          <View className={`${half} bg-amber-tint px-3 py-2`}>
            <Text size="xs" tone="amber">
              Suggested
            </Text>
            <Text size="sm" medium>
              {after}
            </Text>
          </View>
        </View>
      </View>
    ),
  );
}

interface Props {
  edit: ListedEdit;
  note?: string;
  /** Its buttons. */
  children: ReactNode;
}

function ComparisonCard({ edit, note, children }: Props): ReactNode {
  const { table } = edit;
  const pin = movedPin(edit.changes);
  return (
    <Card className="gap-3">
      <Touch
        label={`Review ${table.name}`}
        onPress={() => openReview("location", table.id)}
        className="min-h-11 flex-row items-center gap-3"
      >
        <View className="flex-1">
          <Text size="lg" medium>
            {table.name}
          </Text>
          <Text size="sm" tone="muted">
            {dotted(table.town, dayName(edit.since), note)}
          </Text>
        </View>
        <CaretRightIcon size={18} color={palette.muted} />
      </Touch>
      <OldBesideNew edit={edit} />
      {pin && (
        <View className="-my-2 flex-row flex-wrap items-center justify-between gap-x-3">
          <LinkButton
            label="See the new spot"
            onPress={() => Linking.openURL(mapLink(pin))}
          />
          {edit.addressUnchecked && (
            <Tag label="Address unchecked" tone="amber" />
          )}
        </View>
      )}
      <View className="flex-row gap-2.5 pt-1">{children}</View>
    </Card>
  );
}

const IN_CARD = { size: "card", className: "flex-1" } as const;

export function PendingEditCard({ edit }: { edit: ListedEdit }): ReactNode {
  const hide = useDecision("hideEdit");
  const approve = useDecision("approveEdit");
  return (
    <ComparisonCard edit={edit} note={confirmationsInWords(edit.confirmations)}>
      <Button
        {...IN_CARD}
        {...hide(edit.id)}
        variant="secondary"
        label="Hide"
        spoken={`Hide the edit to ${edit.table.name}`}
      />
      <Button
        {...IN_CARD}
        {...approve(edit.id)}
        label="Approve"
        spoken={`Approve the edit to ${edit.table.name}`}
      />
    </ComparisonCard>
  );
}

export function HiddenEditCard({ edit }: { edit: ListedEdit }): ReactNode {
  const restore = useDecision("restoreEdit");
  return (
    <ComparisonCard edit={edit}>
      <Button
        {...IN_CARD}
        {...restore(edit.id)}
        variant="secondary"
        label="Restore"
        spoken={`Restore the edit to ${edit.table.name}`}
      />
    </ComparisonCard>
  );
}
