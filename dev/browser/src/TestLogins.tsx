import type { ReactNode } from "react";
import { View } from "react-native";
import { useQuery } from "@tanstack/react-query";

import type { SignedIn } from "@edgeball/contract/auth";
import { Button } from "@edgeball/mobile/src/components/Button";
import { Section } from "@edgeball/mobile/src/components/Section";
import { useAction } from "@edgeball/mobile/src/lib/action";
import { useSignIn } from "@edgeball/mobile/src/lib/auth/me";
import { useDevice } from "@edgeball/mobile/src/lib/runtime/hooks";

export function TestLogins(): ReactNode {
  const { serverUrl } = useDevice();
  const ask = async <Answer,>(path: string): Promise<Answer> =>
    (await fetch(`${serverUrl}/dev/${path}`)).json();
  const logins = useQuery({
    queryKey: ["test logins"],
    queryFn: () =>
      ask<{ name: string; email: string; isModerator: boolean }[]>("logins"),
  }).data;
  const signIn = useAction(
    (email: string) => ask<SignedIn>(`sign-in?email=${email}`),
    { onDone: useSignIn() },
  );
  if (!logins?.length) return null;

  return (
    <Section label="Test logins">
      <View className="flex-row flex-wrap gap-2">
        {logins.map(({ name, email, isModerator }) => (
          <Button
            key={email}
            label={isModerator ? `${name} (moderator)` : name}
            variant="secondary"
            size="card"
            className="grow basis-2/5"
            onPress={() => signIn.run(email)}
          />
        ))}
      </View>
    </Section>
  );
}
