import type { ActionDraft } from "../../src/models/Action";
import {
  createMoveDraft,
  createReorderDraft,
  createShiftDraft,
  reorderPendingSets,
} from "../../src/models/orderDrafts";
import type { SetCommand, Stage } from "../../src/models/protocol";
import { createSetDraft } from "../../src/models/setDrafts";
import type { ShowState } from "../../src/models/ShowState";
import {
  findLiveSet,
  findNextSet,
  isPending,
} from "../../src/models/stageSets";
import { getInstant, SHOW_ID } from "./builders";

export type Random = ReturnType<typeof createRandom>;

/** The Park–Miller generator, so that a seed reproduces a run. */
export function createRandom(seed: number) {
  let state = ((seed * 7919) % 2147483646) + 1;
  const getInteger = (limit: number) => {
    state = (state * 48271) % 2147483647;
    return Math.floor((state / 2147483647) * limit);
  };
  getInteger(1);
  return {
    getInteger,
    createId: () => `id-${getInteger(2 ** 30)}`,
    pickItem: <Item>(items: readonly Item[]) =>
      items[getInteger(items.length)] as Item,
  };
}

function createRandomSetDraft(random: Random, stage: Stage): ActionDraft {
  const liveSet = findLiveSet(stage.sets);
  const nextSet = findNextSet(stage.sets);
  const command = random.pickItem<SetCommand["command"]>(
    liveSet
      ? [
          "pause",
          "resume",
          "extend",
          "changeover",
          "end",
          "undo",
          "create",
          "edit",
          "delete",
        ]
      : [
          "start",
          "start",
          "start",
          "skip",
          "reset",
          "undo",
          "create",
          "edit",
          "delete",
        ],
  );
  const fields = {
    artist: random.createId(),
    plannedStart: getInstant(`2${random.getInteger(4)}:30`),
    durationSeconds: 60 * (1 + random.getInteger(60)),
  };
  if (command === "create" || stage.sets.length === 0) {
    return {
      name: "set.command",
      payload: {
        command: "create",
        stageId: stage.id,
        setId: random.createId(),
        ...fields,
      },
    };
  }
  const anySet = random.pickItem(stage.sets);
  if (command === "edit") return createSetDraft(anySet, command, fields);
  if (["delete", "skip", "reset"].includes(command))
    return createSetDraft(anySet, command);
  return createSetDraft(liveSet ?? nextSet ?? anySet, command, {
    ...(command === "extend" && { seconds: 60 }),
    ...(command === "changeover" && { nextSetId: nextSet?.id ?? null }),
  });
}

function createOrderDraft(
  random: Random,
  stage: Stage,
  stages: Stage[],
): ActionDraft {
  const pendingSets = stage.sets.filter(isPending);
  const kind =
    pendingSets.length === 0
      ? "shift"
      : random.pickItem(["shift", "reorder", "move"]);
  if (kind === "shift") return createShiftDraft(SHOW_ID, stage, 5);
  if (kind === "move")
    return createMoveDraft(
      SHOW_ID,
      random.pickItem(pendingSets),
      random.pickItem(stages.filter((other) => other !== stage)),
    );
  return createReorderDraft(
    SHOW_ID,
    stage,
    reorderPendingSets(stage.sets, pendingSets.map(({ id }) => id).reverse()),
  );
}

/** Something that an operator who sees `state` might do. The rules may refuse it. */
export function createRandomDraft(
  random: Random,
  state: ShowState,
): ActionDraft {
  const stage = random.pickItem(state.stages);
  const emergency = random.pickItem(state.emergencies);
  const helpRequest = random.pickItem(state.helpRequests);
  const kind = random.pickItem([
    "set",
    "set",
    "set",
    "set",
    "set",
    "order",
    "cue",
    "emergency",
    "help",
  ]);
  if (kind === "order") return createOrderDraft(random, stage, state.stages);
  if (kind === "cue") {
    const cueKind = random.pickItem([
      "wrap_up",
      "final_song",
      "flash",
      "blackout",
      "clear",
    ] as const);
    return {
      name: "cue.send",
      payload: {
        stageId: stage.id,
        kind: cueKind,
        setId: findLiveSet(stage.sets)?.id ?? null,
      },
    };
  }
  if (kind === "emergency") {
    return emergency
      ? {
          name: "emergency.clear",
          payload: { showId: SHOW_ID, emergencyId: emergency.id },
        }
      : {
          name: "emergency.raise",
          payload: {
            showId: SHOW_ID,
            emergencyId: random.createId(),
            stageId: random.pickItem([stage.id, null]),
            text: "Stop",
          },
        };
  }
  if (kind === "help" && helpRequest) {
    return {
      name: "help.update",
      payload: {
        helpRequestId: helpRequest.id,
        state: random.pickItem(["acknowledged", "resolved"] as const),
      },
    };
  }
  return createRandomSetDraft(random, stage);
}
