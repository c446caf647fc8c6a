import { SCREEN_SILENCE_TIMEOUT_MS } from "../../models/limits";
import type { PairedScreen, ScreenStatus } from "../../models/protocol";
import type { CoreContext, Store } from "../CoreContext";
import { connectionAtom } from "../state/connection";
import {
  type KnownScreen,
  knownScreensAtom,
  serverScreenStatusesAtom,
  serverSilentSinceMsAtom,
} from "../state/screens";
import { getScreenDetails } from "../state/session";

function toKnownScreen(screen: PairedScreen): KnownScreen {
  return {
    ...getScreenDetails(screen),
    localAddress: screen.report?.localAddress ?? null,
  };
}

export function applyScreenStatus(
  store: Store,
  { screens, removedScreenIds }: ScreenStatus,
): void {
  const knownScreens = store.get(knownScreensAtom);
  const screensById = new Map(
    knownScreens.map((screen) => [screen.id, screen]),
  );
  const statuses = { ...store.get(serverScreenStatusesAtom) };
  let hasDirectoryChanged = false;
  for (const screen of screens) {
    const knownScreen = toKnownScreen(screen);
    hasDirectoryChanged ||=
      JSON.stringify(knownScreen) !==
      JSON.stringify(screensById.get(screen.id));
    screensById.set(screen.id, knownScreen);
    statuses[screen.id] = {
      link: screen.link,
      lastSeenAt: screen.lastSeenAt,
      report: screen.report,
    };
  }
  for (const screenId of removedScreenIds) {
    if (screensById.delete(screenId)) hasDirectoryChanged = true;
    delete statuses[screenId];
  }
  store.set(serverScreenStatusesAtom, statuses);

  // Most statuses carry only a new report, which must not cause a keychain write.
  if (hasDirectoryChanged)
    store.set(knownScreensAtom, [...screensById.values()]);
}

export function replaceScreens(store: Store, screens: PairedScreen[]): void {
  const screenIds = new Set(screens.map(({ id }) => id));
  const removedScreenIds = store
    .get(knownScreensAtom)
    .map(({ id }) => id)
    .filter((id) => !screenIds.has(id));
  applyScreenStatus(store, { screens, removedScreenIds });
}

/** What the server said of the screens stops counting once the server has been silent for too long. */
export function watchServerSilence({ store, clock }: CoreContext): void {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  store.sub(connectionAtom, () => {
    clearTimeout(timeout);
    store.set(serverSilentSinceMsAtom, null);
    if (store.get(connectionAtom) !== "offline") return;
    const lostAtMs = clock.getNowMs();
    timeout = setTimeout(
      () => store.set(serverSilentSinceMsAtom, lostAtMs),
      SCREEN_SILENCE_TIMEOUT_MS,
    );
  });
}
