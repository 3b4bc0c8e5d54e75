import ipaddr from "ipaddr.js";

/** An IPv6 subscriber gets a whole /64, and can take a new address from it for each call. */
export function networkOf(address: string): string {
  if (!ipaddr.isValid(address)) return address;
  const parsed = ipaddr.process(address);
  return parsed instanceof ipaddr.IPv6
    ? parsed.parts.slice(0, 4).join(":")
    : parsed.toString();
}
