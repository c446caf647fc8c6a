import { z } from "zod";

import type { Stage } from "../../models/protocol";
import {
  emergencySchema,
  helpRequestSchema,
  showSchema,
  stageSchema,
} from "../../models/schemas";
import { EMPTY_SHOW_STATE, type ShowState } from "../../models/ShowState";
import type { KeyValueStorage } from "../adapters/DeviceAdapters";
import { createStoredValue, type StoredValue } from "./createStoredValue";

const headerSchema = z.object({
  show: showSchema.nullable(),
  stageIds: z.array(z.string()),
  emergencies: z.array(emergencySchema),
  clearedEmergencyIds: z.array(z.string()),
  helpRequests: z.array(helpRequestSchema),
});

export interface ConfirmedStateStorage {
  read(): Promise<ShowState>;
  write(state: ShowState): Promise<void>;
}

/** Stores each stage under its own key, so that an event rewrites one stage and not the show. */
export function createConfirmedStateStorage(
  storage: KeyValueStorage,
): ConfirmedStateStorage {
  const storedHeader = createStoredValue(
    storage,
    "confirmedState",
    headerSchema,
  );
  const storedStages = new Map<string, StoredValue<Stage>>();
  let writtenStages: Stage[] = [];
  let lastWrite: Promise<unknown> = Promise.resolve();

  function getStoredStage(stageId: string): StoredValue<Stage> {
    const storedStage =
      storedStages.get(stageId) ??
      createStoredValue(storage, `stage.${stageId}`, stageSchema);
    storedStages.set(stageId, storedStage);
    return storedStage;
  }

  async function writeChanges({
    stages,
    show,
    emergencies,
    clearedEmergencyIds,
    helpRequests,
  }: ShowState): Promise<void> {
    const stageIds = stages.map(({ id }) => id);
    // The header goes last, so that it never names a stage that is not stored.
    await Promise.all(
      stages
        .filter((stage) => !writtenStages.includes(stage))
        .map((stage) => getStoredStage(stage.id).write(stage)),
    );
    await storedHeader.write({
      show,
      stageIds,
      emergencies,
      clearedEmergencyIds,
      helpRequests,
    });
    await Promise.all(
      writtenStages
        .filter(({ id }) => !stageIds.includes(id))
        .map(({ id }) => getStoredStage(id).remove()),
    );
    writtenStages = stages;
  }

  return {
    async read() {
      const header = await storedHeader.read();
      if (!header) return EMPTY_SHOW_STATE;
      const { stageIds, ...records } = header;
      const stages = await Promise.all(
        stageIds.map((stageId) => getStoredStage(stageId).read()),
      );
      writtenStages = stages.filter((stage) => stage !== undefined);
      return { ...records, stages: writtenStages, flashes: [] };
    },
    write(state) {
      const writeState = () => writeChanges(state);
      const nextWrite = lastWrite.then(writeState, writeState);
      lastWrite = nextWrite;
      return nextWrite;
    },
  };
}
