import type { ReactNode } from "react";
import { View } from "react-native";

import type { AboutTopic } from "@edgeball/contract/about";

import { openArticle } from "../../lib/about";
import { Text } from "../Text";
import { Touch } from "../Touch";

function ArticleLink({
  topic,
  label,
}: {
  topic: AboutTopic;
  label: string;
}): ReactNode {
  return (
    <Touch
      role="link"
      label={label}
      onPress={() => openArticle(topic)}
      className="min-h-11 justify-center"
    >
      <Text size="xs" tone="muted" className="underline">
        {label}
      </Text>
    </Touch>
  );
}

/** The links have a line of their own, so that each is as tall as a thumb. */
export function SmallPrint(): ReactNode {
  return (
    <View className="grow justify-end">
      <Text size="xs" tone="muted" className="-mb-3 text-center">
        By continuing you accept the
      </Text>
      <View className="flex-row flex-wrap items-center justify-center gap-x-1">
        <ArticleLink topic="rules" label="community rules" />
        <Text size="xs" tone="muted">
          and
        </Text>
        <ArticleLink topic="privacy" label="privacy notice" />
      </View>
    </View>
  );
}
