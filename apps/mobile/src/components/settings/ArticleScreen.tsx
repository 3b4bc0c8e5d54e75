import type { ReactNode } from "react";
import { Linking, View } from "react-native";
import { useQuery } from "@tanstack/react-query";

import {
  ABOUT_TITLES,
  isAboutTopic,
  type AboutTopic,
  type ArticleSection,
} from "@edgeball/contract/about";

import { useCloseArticle } from "../../lib/about";
import { useApi, useOverlays } from "../../lib/runtime/hooks";
import { ArrowSquareOutIcon, EnvelopeIcon } from "../icons";
import { Row } from "../Row";
import { Body, DetailScreen } from "../Screen";
import { MissingScreen } from "../shell/DeadEnds";
import { Loaded } from "../States";
import { Text } from "../Text";

function OutsideLink({
  label,
  url,
}: {
  label: string;
  url: string;
}): ReactNode {
  const { toast } = useOverlays();
  const isMail = url.startsWith("mailto:");
  const failure = isMail
    ? `No mail app is set up here. Write to ${label}.`
    : `No browser opened. Visit ${label}.`;
  return (
    <Row
      role="link"
      icon={isMail ? EnvelopeIcon : ArrowSquareOutIcon}
      iconColor="accent"
      title={isMail ? "Send an e-mail" : "Open the website"}
      subtitle={label}
      trailing={null}
      onPress={() =>
        Linking.openURL(url).catch(() =>
          toast({ text: failure, tone: "problem" }),
        )
      }
    />
  );
}

function Passage({ heading, paragraphs, link }: ArticleSection): ReactNode {
  return (
    <View className="gap-2.5 border-t border-hairline pt-5">
      <Text size="lg" medium role="heading">
        {heading}
      </Text>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} tone="muted">
          {paragraph}
        </Text>
      ))}
      {link && <OutsideLink {...link} />}
    </View>
  );
}

function ArticleBody({ topic }: { topic: AboutTopic }): ReactNode {
  const query = useQuery(
    useApi().system.about.queryOptions({ input: { topic } }),
  );
  return (
    <Loaded query={query} skeleton={{ shape: "text" }}>
      {({ lead, sections }) => (
        <Body>
          <Text size="lg">{lead}</Text>
          {sections.map((section) => (
            <Passage key={section.heading} {...section} />
          ))}
        </Body>
      )}
    </Loaded>
  );
}

/** The text comes from the server, so an old app never shows an old privacy notice. */
export function ArticleScreen({ topic }: { topic: string }): ReactNode {
  const close = useCloseArticle();
  if (!isAboutTopic(topic)) return <MissingScreen />;
  return (
    <DetailScreen title={ABOUT_TITLES[topic]} onBack={close}>
      <ArticleBody topic={topic} />
    </DetailScreen>
  );
}
