import { screen } from "@testing-library/react-native";

import type { ReportSet, ShowReport } from "../../../src/models/protocol";
import { buildShow, buildSnapshot, SHOW_ID } from "../../support/builders";
import { openOrderMenuItem, pressButton } from "../../support/controlSteps";
import type { Routes } from "../../support/fakeServer/createFakeHttp";
import { renderApp } from "../../support/renderApp";
import {
  buildActivityEntry,
  buildReportSet,
} from "../../support/reportBuilders";

const SHOW_ROUTE = `GET /shows/${SHOW_ID}`;

async function openMenuItem(itemName: string, routes: Routes) {
  const snapshot = buildSnapshot();
  const app = await renderApp({ snapshot });
  Object.assign(app.server.routes, routes, {
    [`${SHOW_ROUTE}/snapshot`]: () => snapshot,
  });

  await openOrderMenuItem(app.user, itemName);
  return app;
}

function openReport(sets: ReportSet[], routes: Routes = {}) {
  const report: ShowReport = {
    show: buildShow({ name: "Day 1/2" }),
    stages: [{ id: "main", name: "Main Stage", sets }],
  };
  return openMenuItem("Report and exports", {
    [`${SHOW_ROUTE}/report`]: () => report,
    ...routes,
  });
}

test("a short set does not offset the total overrun", async () => {
  await openReport(
    [420, -600, 20].map((overrunSeconds) => buildReportSet({ overrunSeconds })),
  );

  expect(screen.getByLabelText("Total overrun: 7 min")).toBeOnTheScreen();
});

test("a skipped set does not count as played", async () => {
  await openReport([
    buildReportSet(),
    buildReportSet({ startedAt: null, endedAt: null, overrunSeconds: null }),
  ]);

  expect(screen.getByLabelText("Sets played: 1/2")).toBeOnTheScreen();
});

test("an export is shared with a safe name and a byte order mark", async () => {
  const { adapters, user } = await openReport([buildReportSet()], {
    [`${SHOW_ROUTE}/report.csv`]: () => "Stage",
  });

  await pressButton(user, "Export the report as CSV");

  expect(adapters.files.shared).toEqual([
    { name: "Day 1 2 report.csv", content: "\uFEFFStage" },
  ]);
});

test("a failed export says so", async () => {
  const { user } = await openReport([buildReportSet()]);

  await pressButton(user, "Export the running order as CSV");

  expect(screen.getByText(/^The export failed/)).toBeOnTheScreen();
});

test("older activity loads on request", async () => {
  const { user } = await openMenuItem("Activity", {
    [`${SHOW_ROUTE}/activity`]: ({ params }) =>
      params.cursor
        ? {
            entries: [buildActivityEntry({ artists: ["Halcyon"] })],
            nextCursor: null,
          }
        : { entries: [buildActivityEntry()], nextCursor: "page-2" },
  });

  await pressButton(user, "Show older");

  expect(screen.getByText("Started Halcyon")).toBeOnTheScreen();
});
