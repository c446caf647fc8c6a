import { screen } from "@testing-library/react-native";

import { ActiveCueStrip } from "../../src/components/ActiveCueStrip";
import type { CueKind } from "../../src/models/protocol";
import { buildCue, buildSnapshot } from "../support/builders";
import {
  buildLiveStage,
  buildReportingScreen,
} from "../support/displayBuilders";
import { renderWithProviders } from "../support/renderApp";

function renderStrip(kind: CueKind, offlineScreenCount = 0) {
  const liveStage = buildLiveStage();
  const stage = {
    ...liveStage,
    activeCue: buildCue({ kind, stageId: liveStage.id }),
  };
  return renderWithProviders(<ActiveCueStrip stage={stage} />, {
    snapshot: buildSnapshot({ stages: [stage] }),
    localTime: "20:15",
    arrange({ server }) {
      server.putScreen(buildReportingScreen(stage));
      for (let index = 0; index < offlineScreenCount; index += 1) {
        server.putScreen(
          buildReportingScreen(stage, {}, { name: "Wedge", link: "offline" }),
        );
      }
    },
  });
}

it("shows a blackout with its receipt", async () => {
  await renderStrip("blackout");
  expect(screen.getByText("Blackout")).toBeOnTheScreen();
  expect(screen.getByText("On 1 of 1 monitor")).toBeOnTheScreen();
});

it("names three missing monitors and counts the rest", async () => {
  await renderStrip("wrap_up", 5);
  expect(
    screen.getByText(/Not on (Wedge \(offline\),? ){3}and 2 more/),
  ).toBeOnTheScreen();
});

it("shows nothing after a Clear", async () => {
  await renderStrip("clear");
  expect(screen.queryAllByText(/./)).toEqual([]);
});
