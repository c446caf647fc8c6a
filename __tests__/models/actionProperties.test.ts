import * as fc from "fast-check";

import type { Action } from "../../src/models/Action";
import { applyAction, applyActions } from "../../src/models/applyAction";
import type { ShowState } from "../../src/models/ShowState";
import { isLive } from "../../src/models/stageSets";
import {
  buildAction,
  buildSet,
  buildStage,
  buildState,
} from "../support/builders";
import { createRandom, createRandomDraft } from "../support/randomActions";

const STEP_COUNT = 40;

/** Checks each accepted step of random sequences. Some actions are drafted against an older state. */
function checkEveryStep(
  check: (before: ShowState, action: Action, after: ShowState) => void,
): void {
  fc.assert(
    fc.property(fc.nat(), (seed) => {
      const random = createRandom(seed);
      const states = [
        buildState({
          stages: [0, 1].map(() =>
            buildStage({ sets: [buildSet(), buildSet(), buildSet()] }),
          ),
        }),
      ];
      for (let step = 0; step < STEP_COUNT; step++) {
        const seenState = random.pickItem([
          ...states.slice(-3),
          states.at(-1)!,
        ]);
        const action = buildAction(
          seenState,
          createRandomDraft(random, seenState),
          `20:${10 + step}`,
        );
        const result = applyAction(states.at(-1)!, action);
        if (result.error !== null) continue;
        check(states.at(-1)!, action, result.value);
        states.push(result.value);
      }
    }),
    { seed: 20270717, numRuns: 50 },
  );
}

const getSetIds = ({ stages }: ShowState) =>
  stages.flatMap(({ sets }) => sets.map(({ id }) => id)).sort();

test("a stage never has two live sets", () => {
  checkEveryStep((_before, _action, { stages }) =>
    stages.forEach(({ sets }) =>
      expect(sets.filter(isLive).length).toBeLessThan(2),
    ),
  );
});

test("positions stay unique and contiguous", () => {
  checkEveryStep((_before, _action, { stages }) =>
    stages.forEach(({ sets }) =>
      expect(sets.map(({ position }) => position)).toEqual([...sets.keys()]),
    ),
  );
});

test("a replay changes nothing", () => {
  checkEveryStep((_before, action, after) =>
    expect(applyActions(after, [action])).toEqual(after),
  );
});

test("an order command never loses or duplicates a set", () => {
  checkEveryStep((before, action, after) => {
    if (action.name === "order.command")
      expect(getSetIds(after)).toEqual(getSetIds(before));
  });
});
