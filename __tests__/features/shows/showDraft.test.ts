import {
  createShowDraft,
  createStageDraft,
  getShowErrors,
  rebaseShowDraft,
  type ShowDraft,
  type StageDraft,
} from "../../../src/features/shows/services/showDraft";
import { buildSnapshot, buildStage } from "../../support/builders";

const base = createShowDraft(
  buildSnapshot({
    stages: [buildStage({ name: "Main" }), buildStage({ name: "Tent" })],
  }),
);
const [main, tent] = base.stages as [StageDraft, StageDraft];
const barn = { ...createStageDraft("barn"), name: "Barn" };

function rebaseChanges(
  ownChanges: Partial<ShowDraft>,
  otherChanges: Partial<ShowDraft>,
) {
  return rebaseShowDraft(
    base,
    { ...base, ...ownChanges },
    { ...base, ...otherChanges },
  );
}

describe("rebaseShowDraft", () => {
  test("keeps typed fields and takes the others from the latest show", () => {
    expect(
      rebaseChanges({ name: "Typed" }, { name: "Other", date: "2027-07-18" }),
    ).toMatchObject({
      name: "Typed",
      date: "2027-07-18",
    });
  });

  test("merges different fields of one stage", () => {
    const { stages } = rebaseChanges(
      { stages: [{ ...main, name: "Typed" }, tent] },
      { stages: [{ ...main, changeoverText: "30" }, tent] },
    );

    expect(stages[0]).toMatchObject({ name: "Typed", changeoverText: "30" });
  });

  test.each([
    [
      "adds the other operator's stage",
      [tent, main],
      [main, tent, barn],
      [tent, main, barn],
    ],
    ["keeps an own new stage", [main, tent, barn], [main], [main, barn]],
    ["keeps an own removal", [main], [main, tent, barn], [main, barn]],
    [
      "takes the other operator's order",
      [main, tent],
      [tent, main],
      [tent, main],
    ],
  ])("%s", (_name, ownStages, otherStages, expectedStages) => {
    expect(
      rebaseChanges({ stages: ownStages }, { stages: otherStages }).stages,
    ).toEqual(expectedStages);
  });
});

test.each([
  [{ name: "  " }, { name: "Enter a name for the stage." }],
  [{ name: " MAIN" }, { name: "Another stage has this name." }],
  [{ name: "x".repeat(121) }, { name: "Use 120 characters or fewer." }],
  [{ changeoverText: "241" }, { changeover: "Enter 0 to 240 minutes." }],
  [{ curfew: null }, { curfew: "Enter a time, such as 9:30." }],
])(
  "an invalid stage gets the error beside its field (%#)",
  (changes, expectedErrors) => {
    const errors = getShowErrors({
      ...base,
      stages: [main, { ...tent, ...changes }],
    });

    expect(errors?.stages[1]).toMatchObject(expectedErrors);
  },
);
