import type { ReactNode } from "react";
import { View } from "react-native";
import { router, type ErrorBoundaryProps } from "expo-router";

import type { Command } from "../../lib/overlays";
import { Button } from "../Button";
import { PingPongIcon } from "../icons";
import { Empty } from "../States";

function DeadEnd({
  title,
  text,
  wayOut,
}: {
  title: string;
  text: string;
  wayOut: Command;
}): ReactNode {
  return (
    <View className="flex-1 justify-center bg-page px-5">
      <Empty icon={PingPongIcon} title={title} text={text}>
        <Button {...wayOut} />
      </Empty>
    </View>
  );
}

export function MissingScreen(): ReactNode {
  return (
    <DeadEnd
      title="That one missed the table"
      text="This link leads nowhere in Edgeball."
      wayOut={{ label: "Go to Play", onPress: () => router.replace("/") }}
    />
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <DeadEnd
      title="Our fault"
      text="Edgeball couldn't show this screen."
      wayOut={{ label: "Try again", onPress: retry }}
    />
  );
}
