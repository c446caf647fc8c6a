import { applyCue } from "../../src/models/applyCue";
import type { Cue } from "../../src/models/protocol";
import { buildCue, buildStage, getInstant } from "../support/builders";

function applyCues(...cues: Cue[]) {
  return cues.reduce(applyCue, buildStage());
}

test("a flash does not replace the active cue", () => {
  const blackout = buildCue({ kind: "blackout" });
  const flash = buildCue({ kind: "flash", issuedAt: getInstant("20:11") });

  expect(applyCues(blackout, flash).activeCue).toBe(blackout);
});

test("a cue delivered late does not replace a later Clear", () => {
  const clear = buildCue({ kind: "clear", issuedAt: getInstant("20:11") });
  const wrapUp = buildCue({ issuedAt: getInstant("20:10") });

  expect(applyCues(clear, wrapUp).activeCue).toBe(clear);
});

test("simultaneous cues leave the greater id active in either order", () => {
  const lesser = buildCue({ id: "90000000-0000-4000-8000-000000000000" });
  const greater = buildCue({ id: "a0000000-0000-4000-8000-000000000000" });

  expect(applyCues(lesser, greater).activeCue).toBe(greater);
  expect(applyCues(greater, lesser).activeCue).toBe(greater);
});

test("a screen's latest cue is stored apart from the stage's cue", () => {
  const clear = buildCue({ kind: "clear", screenId: "screen" });
  const blackout = buildCue({
    kind: "blackout",
    screenId: "screen",
    issuedAt: getInstant("20:11"),
  });

  expect(applyCues(clear, blackout)).toMatchObject({
    activeCue: null,
    screenCues: [blackout],
  });
});
