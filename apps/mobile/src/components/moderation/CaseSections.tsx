import type { ReactNode } from "react";
import { View } from "react-native";

import type { CaseFile, FiledReport } from "@edgeball/contract/moderation";
import { counted } from "@edgeball/rules/text";

import { useAction } from "../../lib/action";
import { partsOfReason } from "../../lib/moderation/words";
import { useApi, useOverlays } from "../../lib/runtime/hooks";
import { dotted } from "../../lib/words/text";
import { whenItWas } from "../../lib/words/time";
import { Button } from "../Button";
import { Card } from "../Card";
import { CheckIcon } from "../icons";
import { Note } from "../Note";
import { Section } from "../Section";
import { Text } from "../Text";
import { deedInWords, LOG_LOOKS } from "./log-looks";

function ReportCard({ report }: { report: FiledReport }): ReactNode {
  const [reason, details] = partsOfReason(report.reason);
  return (
    <Card className="gap-1.5">
      <View className="flex-row items-baseline justify-between gap-3">
        <Text medium className="flex-1">
          {reason}
        </Text>
        <Text size="xs" tone="muted">
          {whenItWas(report.createdAt)}
        </Text>
      </View>
      {details ? (
        <Text size="sm" tone="muted">
          {details}
        </Text>
      ) : null}
      {report.excerpt ? (
        <View className="mt-1 gap-0.5 bg-page px-3 py-2.5">
          <Text size="xs" tone="muted">
            This player wrote
          </Text>
          <Text size="sm">{report.excerpt}</Text>
        </View>
      ) : null}
    </Card>
  );
}

export function OpenReports({ file }: { file: CaseFile }): ReactNode {
  const { toast } = useOverlays();
  const resolve = useAction(useApi().moderation.resolveReports.call, {
    refresh: ["moderation"],
    onDone: (_, { ids }) =>
      toast({ text: `${counted(ids.length, "report")} resolved.` }),
  });
  const open = file.reports.filter(({ status }) => status === "open");
  if (open.length === 0) return <Section label="Open reports" aside="None" />;

  return (
    <Section
      label="Open reports"
      aside={`From ${counted(file.reporterCount, "player")}`}
    >
      {open.map((report) => (
        <ReportCard key={report.id} report={report} />
      ))}
      <Button
        label={`Resolve ${counted(open.length, "report")}`}
        icon={CheckIcon}
        variant="secondary"
        needsServer
        busy={resolve.isBusy}
        onPress={() => resolve.run({ ids: open.map(({ id }) => id) })}
      />
    </Section>
  );
}

export function PastRecord({ file }: { file: CaseFile }): ReactNode {
  const resolved = file.reports.filter(({ status }) => status === "resolved");
  return (
    <>
      <Section
        label="Earlier decisions"
        aside={file.history.length === 0 ? "None" : undefined}
      >
        {file.history.map((entry) => {
          const [, icon, color] = LOG_LOOKS[entry.action];
          const text = dotted(deedInWords(entry), whenItWas(entry.since));
          return <Note key={entry.id} icon={icon} color={color} text={text} />;
        })}
      </Section>
      {resolved.length > 0 && (
        <Section label="Resolved reports">
          {resolved.map((report) => (
            <ReportCard key={report.id} report={report} />
          ))}
        </Section>
      )}
    </>
  );
}
