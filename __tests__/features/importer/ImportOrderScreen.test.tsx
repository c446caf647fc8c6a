import { screen } from "@testing-library/react-native";

import type { ImportPreview, ImportRow } from "../../../src/models/protocol";
import {
  buildSet,
  buildSnapshot,
  buildStage,
  getInstant,
  SHOW_ID,
} from "../../support/builders";
import {
  openOrderMenuItem,
  pressButton,
  pressControl,
} from "../../support/controlSteps";
import { renderApp } from "../../support/renderApp";

const UPLOAD_ROUTE = `POST /shows/${SHOW_ID}/imports`;
const APPLY_ROUTE = `${UPLOAD_ROUTE}/import-1/apply`;
const STAGE = buildStage({
  name: "Main Stage",
  sets: [buildSet({ artist: "Saint Cassette" })],
});

function buildRow(overrides: Partial<ImportRow> = {}): ImportRow {
  return {
    lineNumber: 2,
    artist: "Dune Radio",
    stageName: "Main Stage",
    plannedStart: getInstant("19:00"),
    durationSeconds: 2700,
    errors: [],
    warnings: [],
    change: "create",
    ...overrides,
  };
}

async function openImport(overrides: Partial<ImportPreview> = {}) {
  const snapshot = buildSnapshot({ stages: [STAGE] });
  const app = await renderApp({ snapshot });
  const applyRequests: unknown[] = [];
  app.server.routes[`GET /shows/${SHOW_ID}/snapshot`] = () => snapshot;
  app.server.routes[UPLOAD_ROUTE] = (): ImportPreview => ({
    importId: "import-1",
    rows: [buildRow()],
    newStageNames: [],
    missingSets: [],
    otherDayRowCount: 0,
    needsStage: false,
    notices: [],
    ...overrides,
  });
  app.server.routes[APPLY_ROUTE] = ({ body }) => {
    applyRequests.push(body);
    return snapshot;
  };
  app.adapters.files.fileToPick = {
    name: "lineup.csv",
    sizeBytes: 100,
    appendTo: (form, fieldName) => form.append(fieldName, "rows"),
  };

  await openOrderMenuItem(app.user, "Import running order");
  return { ...app, applyRequests };
}

test("one tap does not apply an import", async () => {
  const { applyRequests, user } = await openImport();
  await pressButton(user, "Choose a file");

  await pressButton(user, "Apply 1 change");

  expect(applyRequests).toEqual([]);
});

test("missing sets are kept unless the operator chooses to delete them", async () => {
  const { applyRequests, user } = await openImport({
    missingSets: STAGE.sets,
  });
  await pressButton(user, "Choose a file");

  await pressButton(user, "Apply 1 change");
  await pressButton(user, /^Tap again/);

  expect(applyRequests).toEqual([{ deleteMissingSets: false }]);
});

test("the armed button names the sets that it deletes", async () => {
  const { user } = await openImport({ missingSets: STAGE.sets });
  await pressButton(user, "Choose a file");
  await pressControl(user, "switch", "Delete 1 missing set");

  await pressButton(user, "Apply 2 changes");

  expect(
    screen.getByRole("button", { name: "Tap again: Also deletes 1 set" }),
  ).toBeOnTheScreen();
});

test("rows with errors are shown first", async () => {
  const invalidRow = buildRow({
    lineNumber: 3,
    change: "invalid",
    errors: ["Line 3: the set has zero length."],
  });
  const { user } = await openImport({ rows: [buildRow(), invalidRow] });

  await pressButton(user, "Choose a file");

  expect(
    screen.getByText("Line 3: the set has zero length."),
  ).toBeOnTheScreen();
});

test("a revision opens on its changes across stages", async () => {
  const { user } = await openImport({
    rows: [
      buildRow({ change: "unchanged" }),
      buildRow({
        lineNumber: 3,
        artist: "Halcyon",
        stageName: "Tent",
        change: "update",
        previousStageName: "Main Stage",
      }),
    ],
  });

  await pressButton(user, "Choose a file");

  expect(screen.getByText("Was Main Stage")).toBeOnTheScreen();
  expect(screen.queryByText("Dune Radio")).toBeNull();
});

test("a file of other days says why it has no rows", async () => {
  const { user } = await openImport({
    rows: [],
    otherDayRowCount: 12,
    needsStage: true,
  });

  await pressButton(user, "Choose a file");

  expect(screen.getByText(/^12 rows belong to other days/)).toBeOnTheScreen();
});

test("a file past the limit is refused without an upload", async () => {
  const { adapters, server, user } = await openImport();
  adapters.files.fileToPick!.sizeBytes = 5 * 1024 * 1024 + 1;

  await pressButton(user, "Choose a file");

  expect(screen.getByText(/limit of 5 MiB/)).toBeOnTheScreen();
  expect(server.requestLog).not.toContain(UPLOAD_ROUTE);
});

test("pasted rows survive a refusal", async () => {
  const { server, user } = await openImport();
  server.routes[UPLOAD_ROUTE] = () => ({
    error: { code: "invalid_input", message: "There is no artist column." },
  });
  await user.paste(screen.getByLabelText("Or paste rows"), "Who,When");

  await pressButton(user, "Preview pasted rows");

  expect(screen.getByText("There is no artist column.")).toBeOnTheScreen();
  expect(screen.getByDisplayValue("Who,When")).toBeOnTheScreen();
});

test("an apply with no answer keeps the preview", async () => {
  const { server, user } = await openImport();
  await pressButton(user, "Choose a file");
  delete server.routes[APPLY_ROUTE];

  await pressButton(user, "Apply 1 change");
  await pressButton(user, /^Tap again/);

  expect(screen.getByText(/^Can’t reach the server/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Apply 1 change" })).toBeEnabled();
});
