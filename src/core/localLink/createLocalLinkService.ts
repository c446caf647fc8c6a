import { atom } from "jotai";

import type { LocalLinkPermissionStatus } from "../adapters/LocalTransport";
import {
  combineSubscriptions,
  type Unsubscribe,
} from "../adapters/subscription";
import type { Api } from "../api/createApi";
import type { CoreContext } from "../CoreContext";
import { runInBackground } from "../logError";
import { localLinkPermissionsAtom } from "../state/connection";
import { isLocalFallbackEnabledAtom } from "../state/preferences";
import { ownScreenAtom } from "../state/session";
import type { ActionQueue } from "../sync/createActionQueue";
import { type OperatorLinks, startOperatorLinks } from "./startOperatorLinks";
import { startScreenLinks } from "./startScreenLinks";

/** A string, so that an equal permission status does not restart the links. */
const allowedKindsAtom = atom((get) =>
  Object.entries(get(localLinkPermissionsAtom) ?? {})
    .filter(
      ([, status]) => get(isLocalFallbackEnabledAtom) && status === "granted",
    )
    .map(([kind]) => kind)
    .join(),
);

export interface LocalLinkService {
  /** Shows the system's prompts. Call it after telling the user why. */
  requestPermissions(): Promise<void>;
  /** Makes a screen drop other devices' pending set commands, over its local link or else the server. */
  resyncScreen(screenId: string): Promise<void>;
  /** Runs the current session's side of the local link until the returned function is called. */
  connect(): Unsubscribe;
}

export function createLocalLinkService(
  context: CoreContext,
  queue: ActionQueue,
  api: Api,
): LocalLinkService {
  const { adapters, store } = context;
  let operatorLinks: OperatorLinks | null = null;
  let stopLinks: Unsubscribe | null = null;

  async function storePermissions(
    status: Promise<LocalLinkPermissionStatus>,
  ): Promise<void> {
    store.set(localLinkPermissionsAtom, await status);
  }

  function readPermissions(): void {
    runInBackground(
      "Reading the local link permissions",
      storePermissions(adapters.localLinkPermissions.getStatus()),
    );
  }

  function stopCurrentLinks(): void {
    stopLinks?.();
    stopLinks = null;
    operatorLinks = null;
  }

  function restartLinks(): void {
    stopCurrentLinks();
    const transports = adapters.localTransports.filter(({ kind }) =>
      store.get(allowedKindsAtom).includes(kind),
    );
    if (transports.length === 0) return;
    const screen = store.get(ownScreenAtom);
    if (screen) {
      stopLinks = startScreenLinks(context, screen.id, transports);
    } else {
      operatorLinks = startOperatorLinks(context, queue, transports);
      stopLinks = operatorLinks.stop;
    }
  }

  return {
    requestPermissions: () =>
      storePermissions(adapters.localLinkPermissions.request()),
    async resyncScreen(screenId) {
      if (!operatorLinks?.resyncScreen(screenId))
        await api.resyncScreen(screenId);
    },
    connect() {
      restartLinks();
      readPermissions();
      return combineSubscriptions(
        store.sub(allowedKindsAtom, restartLinks),
        adapters.appActivity.subscribe(
          (isForeground) => isForeground && readPermissions(),
        ),
        stopCurrentLinks,
      );
    },
  };
}
