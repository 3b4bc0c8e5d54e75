import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "@tanstack/react-form";

import type { Table, TableDetail } from "@edgeball/contract/locations";
import { MAX_TABLE_PHOTOS } from "@edgeball/rules/tables";

import { useAction, type Action } from "../../lib/action";
import { useLeaveGuard } from "../../lib/leave-guard";
import { goBack } from "../../lib/navigation";
import { useWhereabouts } from "../../lib/position";
import { useOverlays } from "../../lib/runtime/hooks";
import { useSearch } from "../../lib/search";
import { useSystemBack } from "../../lib/system-back";
import {
  BLANK_TABLE,
  tableDraftOf,
  useTableWriter,
  withOwnEdit,
  type DraftPhoto,
  type Spot,
  type Submission,
} from "../../lib/tables/draft";
import { useTableForm } from "../../lib/tables/form";
import type { Anchor } from "../../lib/tables/placing";
import { MapPinIcon } from "../icons";
import { Row } from "../Row";
import { Body, DetailScreen, Footer } from "../Screen";
import { Section } from "../Section";
import { Text } from "../Text";
import { AddressStep } from "./AddressStep";
import { FactFields } from "./FactFields";
import { PhotosField } from "./PhotosField";
import { PinStep } from "./PinStep";

type Step = { name: "Address" | "Details" } | { name: "Pin"; place: Anchor };

const STEPS: Step["name"][] = ["Address", "Pin", "Details"];

function Progress({ current }: { current: Step["name"] }): ReactNode {
  return (
    <View className="flex-row gap-2 px-5 py-1">
      {STEPS.map((name, index) => (
        <View key={name} className="flex-1 gap-1.5">
          <View
            className={`h-1 ${index <= STEPS.indexOf(current) ? "bg-accent" : "bg-edge"}`}
          />
          <Text
            size="xs"
            medium={name === current}
            tone={name === current ? "ink" : "muted"}
          >
            {index + 1}. {name}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface Props {
  editing?: TableDetail;
  /** Leaves the screen. */
  onSaved(table: TableDetail): void;
  /** Leaves the screen, for a table that was there already. */
  onDuplicate(table: Table): void;
}

export function TableForm({
  onSaved,
  onDuplicate,
  ...props
}: Props): ReactNode {
  // As it was when the form opened, to tell what the player has changed.
  const [editing] = useState(props.editing);
  const start = editing && withOwnEdit(editing);
  const { point } = useWhereabouts();
  const { confirm } = useOverlays();
  const search = useSearch();
  const [step, setStep] = useState<Step>({
    name: start ? "Details" : "Address",
  });
  const [spot, setSpot] = useState<Spot | undefined>(start);
  const [photos, setPhotos] = useState<DraftPhoto[]>([]);

  const form = useTableForm(
    start ? tableDraftOf(start) : BLANK_TABLE,
    (draft) => spot && save.run({ draft, spot, photos }),
  );
  const isTyped = useStore(form.store, (state) => !state.isDefaultValue);
  const leave = useLeaveGuard(
    isTyped || photos.length > 0 || Boolean(spot?.place),
  );
  const save: Action<Submission> = useAction(useTableWriter(editing), {
    refresh: ["locations", "requests", "games"],
    retry: form.handleSubmit,
    onDone: (table) => leave(() => onSaved(table)),
    onRefused({ code, message }, submission) {
      if (code !== "POSSIBLE_DUPLICATE") return false;
      const distinct = { ...submission.spot, isDistinct: true };
      confirm({
        title: "Is it already on the map?",
        text: message,
        label: "Mine is another table",
        onConfirm() {
          setSpot(distinct);
          save.run({ ...submission, spot: distinct });
        },
      });
      return true;
    },
  });

  function takeSpot(placed: Spot, { kind, name }: Anchor): void {
    // The name follows the place until the player has typed their own.
    const isSuggested = ["", spot?.place?.name].includes(
      form.state.values.name,
    );
    if (kind !== "area" && !editing && isSuggested)
      form.setFieldValue("name", name);
    setSpot(placed);
    setStep({ name: "Details" });
  }

  function stepBack(): void {
    if (step.name === "Pin") setStep({ name: "Address" });
    else if (step.name === "Address" && editing) setStep({ name: "Details" });
    else if (step.name === "Details" && !editing) movePin();
    else goBack();
  }

  useSystemBack(stepBack);

  function movePin(): void {
    setStep(
      spot?.place ? { name: "Pin", place: spot.place } : { name: "Address" },
    );
  }

  const waits = editing && !(editing.isMine && editing.status === "pending");
  return (
    <DetailScreen
      title={editing ? "Edit table" : "Add a table"}
      onBack={stepBack}
    >
      {!editing && <Progress current={step.name} />}
      {step.name === "Address" && (
        <AddressStep
          search={search}
          near={spot ?? point}
          onChoose={(place) => setStep({ name: "Pin", place })}
        />
      )}
      {step.name === "Pin" && (
        <PinStep
          place={step.place}
          earlier={spot}
          tableId={editing?.id}
          onPlace={(placed) => takeSpot(placed, step.place)}
          onDuplicate={(table) => leave(() => onDuplicate(table))}
        />
      )}
      {step.name === "Details" && (
        <>
          <Body>
            {waits && (
              <Text size="sm" tone="muted">
                Your changes show once other players or a moderator confirm
                them.
              </Text>
            )}
            <Section label="Position">
              <Row
                icon={MapPinIcon}
                iconColor="accent"
                title={spot?.place?.name ?? "As it is on the map"}
                subtitle="Move the pin"
                onPress={movePin}
              />
            </Section>
            <FactFields form={form} />
            <PhotosField
              value={photos}
              max={MAX_TABLE_PHOTOS - (editing?.photos.length ?? 0)}
              onChange={setPhotos}
            />
          </Body>
          <Footer
            label={editing ? "Save changes" : "Add table"}
            needsServer
            busy={save.isBusy}
            onPress={form.handleSubmit}
          />
        </>
      )}
    </DetailScreen>
  );
}
