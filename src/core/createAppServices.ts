import type { QueryClient } from "@tanstack/react-query";
import { createStore } from "jotai";
import { v4 as createUuid } from "uuid";

import type { DeviceAdapters } from "./adapters/DeviceAdapters";
import { combineSubscriptions } from "./adapters/subscription";
import { type Api, createApi } from "./api/createApi";
import { createQueryClient } from "./api/createQueryClient";
import type { CoreContext } from "./CoreContext";
import {
  createLocalLinkService,
  type LocalLinkService,
} from "./localLink/createLocalLinkService";
import {
  createSessionService,
  type SessionService,
} from "./session/createSessionService";
import { eraseOrganizationData } from "./session/eraseOrganizationData";
import { persistAtoms } from "./storage/persistAtoms";
import { createSyncEngine } from "./sync/createSyncEngine";
import { createSyncService, type SyncService } from "./sync/createSyncService";
import { createSyncedClock } from "./time/createSyncedClock";

const UUID_BYTE_COUNT = 16;

export interface AppServices extends CoreContext {
  api: Api;
  localLink: LocalLinkService;
  queryClient: QueryClient;
  session: SessionService;
  sync: SyncService;
  /** Restores what the device has stored, then connects. Call it once. */
  start(): Promise<void>;
  stop(): void;
}

/** Builds everything that runs without a mounted UI. */
export function createAppServices(adapters: DeviceAdapters): AppServices {
  const store = createStore();
  const context: CoreContext = {
    adapters,
    store,
    clock: createSyncedClock(adapters.clock, store),
    createId: () =>
      createUuid({ random: adapters.random.getBytes(UUID_BYTE_COUNT) }),
  };

  const session: SessionService = createSessionService(context, () => api, {
    connect(token) {
      return combineSubscriptions(engine.connect(token), localLink.connect());
    },
    eraseOrganizationData() {
      queryClient.clear();
      return eraseOrganizationData(store, engine);
    },
  });
  const api = createApi(adapters.server.http, session);
  const engine = createSyncEngine(context, session.onUnauthorized);
  const localLink = createLocalLinkService(context, engine.queue, api);
  const queryClient = createQueryClient(store, engine);

  return {
    ...context,
    api,
    localLink,
    queryClient,
    session,
    sync: createSyncService(context, engine),
    async start() {
      await Promise.all([
        persistAtoms(context),
        engine.confirmedState.restore(),
      ]);
      // The queue judges an emergency's age by the restored clock offset.
      await engine.queue.restore();
      await session.restore();
    },
    stop: session.disconnect,
  };
}
