import { atom } from "jotai";

import { formatInstant, parseInstant } from "../../models/instant";
import type { PairedScreen, ScreenReport } from "../../models/protocol";
import type { LocalAddress } from "../adapters/LocalTransport";
import { connectionAtom } from "./connection";
import type { ScreenDetails } from "./session";

export type KnownScreen = ScreenDetails & { localAddress: LocalAddress | null };

export type ServerScreenStatus = Pick<
  PairedScreen,
  "link" | "lastSeenAt" | "report"
>;

export interface LocalScreenStatus {
  report: ScreenReport | null;
  hasServerLink: boolean;
  isLinked: boolean;
  /** When the screen was last heard, once it has been silent for too long. Null until then. */
  silentSinceMs: number | null;
}

/** On a member's device: the organization's screens. It is stored, so links form after a relaunch with no server. */
export const knownScreensAtom = atom<KnownScreen[]>([]);

export const serverScreenStatusesAtom = atom<
  Record<string, ServerScreenStatus>
>({});

export const localScreenStatusesAtom = atom<Record<string, LocalScreenStatus>>(
  {},
);

/** When the server was last heard, once it has been silent for too long. Null until then. */
export const serverSilentSinceMsAtom = atom<number | null>(null);

/** On a screen: what it has drawn. */
export const ownReportAtom = atom<Omit<ScreenReport, "localAddress"> | null>(
  null,
);

/** On a screen: where it listens. */
export const ownLocalAddressAtom = atom<LocalAddress | null>(null);

/** On a screen: how many authenticated local links are up. */
export const operatorLinkCountAtom = atom(0);

export const ownFullReportAtom = atom<ScreenReport | null>((get) => {
  const report = get(ownReportAtom);
  return report && { ...report, localAddress: get(ownLocalAddressAtom) };
});

/** `lastSeenAt` of a screen that has not been heard since the app was launched. */
export const NEVER_SEEN_AT = formatInstant(0);

function mergeStatuses(
  server: ServerScreenStatus | undefined,
  local: LocalScreenStatus | undefined,
  isOnline: boolean,
  serverSilentSinceMs: number | null,
): ServerScreenStatus {
  const isOnInternet = server?.link === "internet";
  const lastSeenAt = server?.lastSeenAt ?? NEVER_SEEN_AT;
  // A link that just closed still counts, unless the server has a more recent status for the screen.
  if (
    local?.isLinked ||
    (local?.silentSinceMs === null &&
      !(isOnline && isOnInternet && local.hasServerLink))
  ) {
    const link =
      isOnline && isOnInternet && local.hasServerLink ? "internet" : "local";
    return { link, lastSeenAt, report: local.report ?? server?.report ?? null };
  }
  if (isOnInternet && serverSilentSinceMs === null) return server;

  const serverSeenMs =
    (isOnInternet ? serverSilentSinceMs : null) ?? parseInstant(lastSeenAt);
  const localSeenMs = local?.silentSinceMs ?? 0;
  return {
    link: "offline",
    lastSeenAt: formatInstant(Math.max(serverSeenMs, localSeenMs)),
    report:
      (localSeenMs > serverSeenMs ? local?.report : server?.report) ?? null,
  };
}

/** The organization's screens, with what the server and the local link know of each. */
export const pairedScreensAtom = atom((get): PairedScreen[] => {
  const serverStatuses = get(serverScreenStatusesAtom);
  const localStatuses = get(localScreenStatusesAtom);
  const isOnline = get(connectionAtom) === "online";
  const serverSilentSinceMs = get(serverSilentSinceMsAtom);
  return get(knownScreensAtom).map((screen) => ({
    ...screen,
    ...mergeStatuses(
      serverStatuses[screen.id],
      localStatuses[screen.id],
      isOnline,
      serverSilentSinceMs,
    ),
  }));
});
