import {
  CONNECT_TIMEOUT_MS,
  DISCOVERY_TIMEOUT_MS,
} from "@/constants/bluetooth";
import type { Driver, LinkProfile } from "@/types/sensor/family.types";

const DEFAULT_PROFILE: LinkProfile = {
  connectTimeoutMs: CONNECT_TIMEOUT_MS,
  discoveryTimeoutMs: DISCOVERY_TIMEOUT_MS,
  negotiatesThroughput: true,
};

/** The driver is known only after discovery, so the link must allow for the slowest candidate. */
export function resolveLinkProfile(drivers: Driver[]): LinkProfile {
  const profiles = drivers.map(({ linkProfile }) => ({
    ...DEFAULT_PROFILE,
    ...linkProfile,
  }));
  return {
    connectTimeoutMs: Math.max(
      ...profiles.map((profile) => profile.connectTimeoutMs),
    ),
    discoveryTimeoutMs: Math.max(
      ...profiles.map((profile) => profile.discoveryTimeoutMs),
    ),
    negotiatesThroughput: profiles.some(
      (profile) => profile.negotiatesThroughput,
    ),
  };
}
