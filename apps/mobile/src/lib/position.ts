import { useQuery } from "@tanstack/react-query";
import * as Location from "expo-location";

import { distanceKm, shownDistanceKm, type Point } from "@edgeball/rules/geo";
import { MINUTE } from "@edgeball/rules/time";

import { useMe } from "./auth/me";
import { useDevice, useOverlays } from "./runtime/hooks";

interface Fix {
  permission: "granted" | "denied" | "undetermined";
  point: Point | null;
}

// About ten metres, so that standing still does not look like moving.
const steadied = (degrees: number): number => Number(degrees.toFixed(4));

async function readFix(): Promise<Fix> {
  const { status: permission, granted } =
    await Location.getForegroundPermissionsAsync();
  if (!granted) return { permission, point: null };
  try {
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: 2 * MINUTE })) ??
      (await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Balanced,
        mayShowUserSettingsDialog: false,
      }));
    return {
      permission,
      point: {
        lat: steadied(coords.latitude),
        lng: steadied(coords.longitude),
      },
    };
  } catch {
    return { permission, point: null };
  }
}

export interface Whereabouts {
  /** The device's position, or else home. */
  point: Point;
  isHome: boolean;
  /** Undefined until the system has answered. */
  permission: Fix["permission"] | undefined;
  /** Asks the system for the position. */
  ask(): Promise<Point | null>;
  /** Asks, and says so if it cannot be had. */
  locate(): Promise<Point | null>;
}

export function useWhereabouts(): Whereabouts {
  const me = useMe();
  const device = useDevice();
  const { toast } = useOverlays();
  const fix = useQuery({
    queryKey: ["position"],
    queryFn: readFix,
    networkMode: "always",
    staleTime: 2 * MINUTE,
    refetchOnWindowFocus: "always",
  });

  async function ask(): Promise<Point | null> {
    await Location.requestForegroundPermissionsAsync();
    return (await fix.refetch()).data?.point ?? null;
  }

  return {
    point: fix.data?.point ?? { lat: me.homeLat, lng: me.homeLng },
    isHome: !fix.data?.point,
    permission: fix.data?.permission,
    ask,
    async locate() {
      const point = await ask();
      if (!point)
        toast({
          text: "Edgeball can't see your position.",
          action: { label: "Settings", onPress: device.openSettings },
        });
      return point;
    },
  };
}

/** The distance to show from the viewer to a table. */
export const useDistanceTo = (table: Point): number =>
  shownDistanceKm(distanceKm(useWhereabouts().point, table));
