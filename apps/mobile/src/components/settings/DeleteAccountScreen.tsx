import type { ReactNode } from "react";
import { View } from "react-native";
import { useQuery } from "@tanstack/react-query";

import type { ArticleSection } from "@edgeball/contract/about";
import { DELETION_HEADINGS } from "@edgeball/contract/me";
import { palette } from "@edgeball/ui";

import { useDeleteAccount } from "../../lib/auth/deletion";
import { useMe } from "../../lib/auth/me";
import { useApi, useOverlays } from "../../lib/runtime/hooks";
import { CheckIcon, TrashIcon, XIcon } from "../icons";
import { Body, DetailScreen, Footer } from "../Screen";
import { Section } from "../Section";
import { Loaded } from "../States";
import { Text } from "../Text";

const MARKS = {
  [DELETION_HEADINGS.goes]: <XIcon size={20} color={palette.red} />,
  [DELETION_HEADINGS.stays]: <CheckIcon size={20} color={palette.accent} />,
};

/** The public page's other sections say how to get here, and are left out. */
function Consequences({ heading, paragraphs }: ArticleSection): ReactNode {
  const mark = MARKS[heading];
  if (!mark) return null;
  return (
    <Section label={heading}>
      <View className="gap-3 border border-hairline bg-card p-4">
        {paragraphs.map((paragraph) => (
          <View key={paragraph} className="flex-row gap-3">
            {mark}
            <Text size="sm" className="flex-1">
              {paragraph}
            </Text>
          </View>
        ))}
      </View>
    </Section>
  );
}

export function DeleteAccountScreen(): ReactNode {
  const { email } = useMe();
  const { confirm } = useOverlays();
  const deletion = useDeleteAccount();
  const guide = useQuery(
    useApi().system.about.queryOptions({ input: { topic: "delete-account" } }),
  );
  const askOnceMore = (): void =>
    confirm({
      title: "Delete your account?",
      text: `The account of ${email} goes at once. This can't be undone.`,
      label: "Delete for good",
      destructive: true,
      onConfirm: () => deletion.run(),
    });

  return (
    <DetailScreen title="Delete account">
      <Loaded query={guide} skeleton={{ shape: "text" }}>
        {({ lead, sections }) => (
          <>
            <Body>
              <Text>{lead}</Text>
              {sections.map((section) => (
                <Consequences key={section.heading} {...section} />
              ))}
            </Body>
            <Footer
              label="Delete my account"
              icon={TrashIcon}
              variant="destructive"
              needsServer
              busy={deletion.isBusy}
              onPress={askOnceMore}
            />
          </>
        )}
      </Loaded>
    </DetailScreen>
  );
}
