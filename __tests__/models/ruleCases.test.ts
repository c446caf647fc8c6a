import rawCases from "../../server/internal/show/testdata/rule_cases.json";
import { createCue } from "../../src/models/applyCue";
import { applyOrderCommand } from "../../src/models/applyOrderCommand";
import { applySetCommand } from "../../src/models/applySetCommand";
import type {
  ActionError,
  Cue,
  CueSend,
  OrderCommand,
  SetCommand,
  SetPlacement,
  Stage,
  StageSet,
} from "../../src/models/protocol";
import { accept, type RuleResult } from "../../src/models/RuleResult";

type SetFields = Partial<StageSet>[];

interface RuleCase {
  name: string;
  expectedError?: ActionError;
}

/** The file that the server's rule_cases_test.go runs too. */
interface RuleCases {
  defaults: {
    stage: Stage;
    set: StageSet;
    setCommand: SetCommand;
    placement: SetPlacement;
    cueSend: CueSend;
    cue: Cue;
  };
  setCases: (RuleCase & {
    sets: SetFields;
    commands: Partial<SetCommand>[];
    expectedSets?: SetFields;
    expectedStageFields?: Partial<Stage>;
  })[];
  orderCases: (RuleCase & {
    stages: SetFields[];
    placements: Partial<SetPlacement>[];
    expectedOrders?: OrderCommand["expectedOrders"];
    expectedStages?: SetFields[];
  })[];
  cueCases: (RuleCase & {
    send: Partial<CueSend>;
    expectedCue?: Partial<Cue>;
  })[];
}

const ID_PREFIX = "00000000-0000-4000-8000-00000000000";

const { defaults, setCases, orderCases, cueCases }: RuleCases = JSON.parse(
  JSON.stringify(rawCases)
    .replace(/"#([0-9a-f])"/g, `"${ID_PREFIX}$1"`)
    .replace(/"(\d\d:\d\d)"/g, '"$1:00.000"')
    .replace(/"(\d\d:\d\d:\d\d\.\d{3})"/g, '"2030-07-05T$1Z"'),
);

function buildStage(sets: SetFields, stageIndex = 0): Stage {
  const stageId = `${ID_PREFIX}${stageIndex + 1}`;
  return {
    ...defaults.stage,
    id: stageId,
    sets: sets.map((set, position) => ({
      ...defaults.set,
      ...set,
      stageId,
      position,
    })),
  };
}

function buildExpectedResult({ expectedError }: RuleCase, value: unknown) {
  return expectedError ? { error: expectedError } : accept(value);
}

describe("set.command", () => {
  test.each(setCases)("$name", (ruleCase) => {
    let result: RuleResult<Stage> = accept(buildStage(ruleCase.sets));
    for (const command of ruleCase.commands) {
      if (result.error !== null)
        throw new Error(`a command before the last failed: ${result.error}`);
      result = applySetCommand(result.value, {
        ...defaults.setCommand,
        ...command,
      });
    }

    const expectedStage = expect.objectContaining({
      sets: buildStage(ruleCase.expectedSets ?? []).sets,
      ...ruleCase.expectedStageFields,
    });
    expect(result).toEqual(buildExpectedResult(ruleCase, expectedStage));
  });
});

describe("order.command", () => {
  test.each(orderCases)("$name", (ruleCase) => {
    const result = applyOrderCommand(ruleCase.stages.map(buildStage), {
      actionId: defaults.setCommand.actionId,
      issuedAt: defaults.setCommand.issuedAt,
      showId: `${ID_PREFIX}0`,
      sets: ruleCase.placements.map((placement) => ({
        ...defaults.placement,
        ...placement,
      })),
      expectedOrders: ruleCase.expectedOrders,
    });

    expect(result).toEqual(
      buildExpectedResult(ruleCase, ruleCase.expectedStages?.map(buildStage)),
    );
  });
});

describe("cue.send", () => {
  test.each(cueCases)("$name", (ruleCase) => {
    const result = createCue(
      { ...defaults.cueSend, ...ruleCase.send },
      { id: defaults.cue.sentBy, name: defaults.cue.sentByName },
    );

    const expectedCue = { ...defaults.cue, ...ruleCase.expectedCue };
    expect(result).toEqual(buildExpectedResult(ruleCase, expectedCue));
  });
});
