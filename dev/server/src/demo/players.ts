import type { Context } from "@edgeball/api";
import { toSearchKey } from "@edgeball/api/lib/search-key";
import { findPlaces } from "@edgeball/api/services/places/search";
import { setUpProfile } from "@edgeball/api/services/profiles/me";
import { authUsers } from "@edgeball/db/schema/auth";
import { profiles } from "@edgeball/db/schema/profiles";
import type { Level } from "@edgeball/rules/players";
import { after, DAY } from "@edgeball/rules/time";

/** Made-up people, by neighbourhood. */
const RESIDENTS = {
  Kreuzberg: `Alex Kern, Mara Vogt, Tomek Lis, Aylin Kaya, Piet Adler, Lena Roth, Sam Okoro, Jonas Beck, Tara Engel, Dan Moss,
    Elif Demir, Noor Haddad, Nam Tran, Greta Lund, Mateo Ruiz, Ida Brandt, Yusuf Aksoy, Hanna Wolff, Luca Ferri, Maja Novak,
    Oskar Thiel, Priya Nair, Ben Krüger, Maximiliane von Hohenberg-Roth`,
  Neukölln: `Sofia Marin, Kim Weber, Emre Polat, Clara Busch, Idris Bello, Nele Sommer, Rafa Costa, Leyla Aydin, Finn Albers,
    Mina Park, Tobias Renz, Zoe Laurent, Karim Saleh, Paula Stein`,
  Friedrichshain: `Wei Chen, Anna Kowal, Jule Hartung, Marek Dvořák, Sina Falk, Theo Lange, Yuki Mori, Robin Voss, Ines Prado,
    Carl Ekberg, Dana Levi, Moritz Haas`,
  "Prenzlauer Berg": `Frida Holm, Anton Reich, Chiara Neri, Henrik Dahl, Lotte Maas, Arjun Mehta, Svenja Kurz, Pavel Orlov,
    Merle Jansen, Hugo Blanc`,
  Mitte:
    "Nora Seidel, Jin Seo, Felix Arndt, Amira Said, Liam Doyle, Katja Berg, Omar Faruk, Romy Pohl",
  Schöneberg:
    "Uwe Lindner, Birgit Kunze, Diego Vega, Thea Winter, Milan Petrović, Ruth Amsel",
  Wedding:
    "Can Yilmaz, Edda Fuchs, Kofi Mensah, Lina Horn, Bao Pham, Vera Scholz",
};

const LEVEL_PATTERN: Level[] = [
  "intermediate",
  "intermediate",
  "advanced",
  "beginner",
  "intermediate",
];

const PLAYERS = Object.entries(RESIDENTS).flatMap(([neighbourhood, names]) =>
  names.split(/,\s+/).map((name) => ({ name, neighbourhood })),
);

export const PLAYER_NAMES = PLAYERS.map(({ name }) => name);

const LOGIN_NAMES = PLAYER_NAMES.slice(0, 4);

/** Only test logins go by their first name, so that a made-up ben@example.com is a new player. */
export function emailOf(name: string): string {
  const words = toSearchKey(name).split(" ");
  return `${LOGIN_NAMES.includes(name) ? words[0] : words.join(".")}@example.com`;
}

export const MODERATOR = "Aylin Kaya";

/** They are in no league, tournament or ranking, so suspending them spoils nothing else. */
export const TROUBLEMAKERS = { rude: "Rocco Stahl", spammer: "Bat Bargains" };

export const TEST_LOGINS = LOGIN_NAMES.map((name) => ({
  name,
  email: emailOf(name),
  isModerator: name === MODERATOR,
}));

export const hasPlayers = async (ctx: Context): Promise<boolean> =>
  (await ctx.db.$count(profiles)) >= PLAYERS.length;

export async function addPlayers(ctx: Context): Promise<void> {
  const joinedAt = after(ctx.now(), -200 * DAY);
  const everyone = [
    ...PLAYERS,
    ...Object.values(TROUBLEMAKERS).map((name) => ({
      name,
      neighbourhood: "Mitte",
    })),
  ];
  for (const [index, { name, neighbourhood }] of everyone.entries()) {
    const authId = `demo-${index}`;
    await ctx.db.insert(authUsers).values({
      id: authId,
      name: "",
      email: emailOf(name),
      emailVerified: true,
      createdAt: joinedAt,
      updatedAt: joinedAt,
    });
    const homes = await findPlaces(ctx, {
      q: `${neighbourhood} Berlin`,
      limit: 1,
    });
    await setUpProfile(
      { ...ctx, now: () => joinedAt, account: { authId, sessionId: "" } },
      {
        displayName: name,
        homePlaceId: homes.items[0]?.id ?? "",
        level: LEVEL_PATTERN[index % LEVEL_PATTERN.length] ?? "intermediate",
        contactPref: index % 20 === 19 ? "friends_only" : "chat_only",
      },
    );
  }
}
