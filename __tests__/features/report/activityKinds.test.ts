import { describeActivity } from "../../../src/features/report/activityKinds";
import { buildActivityEntry } from "../../support/reportBuilders";

test.each([
  [
    "Extended Dune Radio by 5 min",
    { kind: "set.command:extend", seconds: 300 },
  ],
  [
    "Changed over from A to B",
    { kind: "set.command:changeover", artists: ["A", "B"] },
  ],
  ["Ended Dune Radio", { kind: "set.command:changeover" }],
  ["Moved 12 sets", { kind: "order.command", setCount: 12 }],
  ["Imported 40 changes", { kind: "import.apply", setCount: 40 }],
  ["Changed the show", { kind: "added.later" }],
])("an entry reads %s", (expectedTitle, overrides) => {
  expect(describeActivity(buildActivityEntry(overrides)).title).toBe(
    expectedTitle,
  );
});
