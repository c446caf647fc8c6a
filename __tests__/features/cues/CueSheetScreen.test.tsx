import { act, screen } from "@testing-library/react-native";

import type { Cue, PairedScreen, Stage } from "../../../src/models/protocol";
import { createSetDraft } from "../../../src/models/setDrafts";
import {
  buildCue,
  buildScreen,
  buildSet,
  buildSnapshot,
  buildStage,
  getInstant,
  SHOW_ID,
} from "../../support/builders";
import { pressTwice } from "../../support/controlSteps";
import {
  buildLiveStage,
  buildReportingScreen,
} from "../../support/displayBuilders";
import { advanceTime, renderApp } from "../../support/renderApp";

interface SheetOptions {
  stage?: Stage;
  monitorNames?: string[];
  /** Null makes the history request fail. */
  historyPages?: Partial<Cue>[][] | null;
}

async function renderSheet({
  stage = buildLiveStage(),
  monitorNames = [],
  historyPages = [[]],
}: SheetOptions = {}) {
  const monitors = monitorNames.map((name) =>
    buildScreen({ name, stageId: stage.id }),
  );
  const pages = historyPages?.map((page) =>
    page.map((cue) => buildCue({ stageId: stage.id, ...cue })),
  );
  const app = await renderApp({
    snapshot: buildSnapshot({ stages: [stage] }),
    localTime: "20:15",
    arrange({ server }) {
      monitors.forEach(server.putScreen);
      if (!pages) return;
      server.routes[`GET /stages/${stage.id}/cues`] = ({ params }) => {
        const pageIndex = Number(params.cursor ?? 0);
        return {
          cues: pages[pageIndex],
          nextCursor: pages[pageIndex + 1] ? `${pageIndex + 1}` : null,
        };
      };
    },
  });
  const getActiveCue = () => app.server.getState(SHOW_ID).stages[0]!.activeCue;
  async function openSheet() {
    await act(() =>
      app.adapters.deepLinks.openUrl(`setcall://cues/${stage.id}`),
    );
    await advanceTime(100);
  }
  async function reportActiveCue({ id, name }: PairedScreen) {
    app.server.putScreen(
      buildReportingScreen(stage, { cue: getActiveCue() }, { id, name }),
    );
    await advanceTime();
  }
  await openSheet();
  return { ...app, getActiveCue, monitors, openSheet, reportActiveCue, stage };
}

const getCustomCueField = () => screen.getByLabelText("Custom cue");

it("sends nothing on one tap", async () => {
  const { getActiveCue, user } = await renderSheet();
  await user.press(screen.getByRole("button", { name: "Wrap up" }));
  expect(getActiveCue()).toBeNull();
});

it("marks only the active cue's button as selected", async () => {
  const { user } = await renderSheet();
  await pressTwice(user, "Wrap up");
  expect(screen.getByRole("button", { selected: true })).toHaveAccessibleName(
    "Wrap up",
  );
});

it("addresses a text cue to the live set", async () => {
  const { getActiveCue, stage, user } = await renderSheet();
  await pressTwice(user, "Wrap up");
  expect(getActiveCue()).toMatchObject({
    kind: "wrap_up",
    setId: stage.sets[0]!.id,
  });
});

it("addresses a text cue to no set between sets", async () => {
  const { getActiveCue, user } = await renderSheet({
    stage: buildStage({ sets: [buildSet()] }),
  });
  await pressTwice(user, "Wrap up");
  expect(getActiveCue()).toMatchObject({ kind: "wrap_up", setId: null });
});

it("disarms Clear when another operator sends a cue", async () => {
  const { server, stage, user } = await renderSheet();
  await user.press(screen.getByRole("button", { name: "Clear" }));
  server.sendAction({
    name: "cue.send",
    payload: { stageId: stage.id, kind: "blackout" },
  });
  await advanceTime();
  expect(screen.queryByRole("button", { name: /^Tap again/ })).toBeNull();
});

it("disarms when the live set changes", async () => {
  const { server, stage, user } = await renderSheet();
  await user.press(screen.getByRole("button", { name: "Final song" }));
  server.sendAction(createSetDraft(stage.sets[0]!, "end"));
  await advanceTime();
  expect(screen.queryByText("Tap again")).toBeNull();
});

describe("a custom cue", () => {
  it("is sent trimmed, and empties the field", async () => {
    const { getActiveCue, user } = await renderSheet();
    await user.paste(getCustomCueField(), " Tech on stage left ");
    await pressTwice(user, "Send");
    expect(getActiveCue()?.text).toBe("Tech on stage left");
    expect(getCustomCueField()).toHaveDisplayValue("");
  });

  it("may be 120 emoji", async () => {
    const { getActiveCue, user } = await renderSheet();
    await user.paste(getCustomCueField(), "🎸".repeat(120));
    await pressTwice(user, "Send");
    expect(getActiveCue()?.text).toBe("🎸".repeat(120));
  });

  it("keeps its draft when the sheet closes", async () => {
    const { openSheet, user } = await renderSheet();
    await user.paste(getCustomCueField(), "One more");
    await user.press(screen.getByRole("button", { name: "Close" }));
    expect(screen.queryByLabelText("Custom cue")).toBeNull();
    await openSheet();
    expect(getCustomCueField()).toHaveDisplayValue("One more");
  });

  it("can be restored after a chip replaces it", async () => {
    const { user } = await renderSheet({
      historyPages: [[{ kind: "custom", text: "One more song" }]],
    });
    await user.paste(screen.getByLabelText("Custom cue"), "Tech on stage left");
    await user.press(screen.getByRole("button", { name: "One more song" }));
    await user.press(screen.getByRole("button", { name: "Undo" }));
    expect(screen.getByLabelText("Custom cue")).toHaveDisplayValue(
      "Tech on stage left",
    );
  });

  it("is filled in by a recent cue's chip", async () => {
    const { user } = await renderSheet({
      historyPages: [[{ kind: "custom", text: "Closer to the mic" }]],
    });
    await user.press(screen.getByRole("button", { name: "Closer to the mic" }));
    expect(getCustomCueField()).toHaveDisplayValue("Closer to the mic");
  });
});

describe("the receipt", () => {
  it("goes from Sending to the count of monitors that report the cue", async () => {
    const { monitors, reportActiveCue, user } = await renderSheet({
      monitorNames: ["Wedge", "Riser"],
    });
    await pressTwice(user, "Final song");
    expect(screen.getByText("Sending")).toBeOnTheScreen();
    for (const monitor of monitors) await reportActiveCue(monitor);
    expect(screen.getByText("On 2 of 2 monitors")).toBeOnTheScreen();
  });

  it("names a monitor that stays silent", async () => {
    const { monitors, reportActiveCue, user } = await renderSheet({
      monitorNames: ["Wedge", "Riser"],
    });
    await pressTwice(user, "Final song");
    await reportActiveCue(monitors[0]!);
    await advanceTime(4000);
    expect(
      screen.getByText("On 1 of 2 monitors Not on Riser"),
    ).toBeOnTheScreen();
  });

  it("says when the stage has no monitor", async () => {
    const { user } = await renderSheet();
    await pressTwice(user, "Final song");
    expect(screen.getByText("No monitor on this stage")).toBeOnTheScreen();
  });

  it("never shows a queued cue as delivered", async () => {
    const { uplink, user } = await renderSheet({ monitorNames: ["Wedge"] });
    await act(() => uplink.cut());
    await advanceTime(1000);
    await pressTwice(user, "Final song");
    expect(screen.getByText("Queued, not sent yet")).toBeOnTheScreen();
    expect(screen.queryByText("Showing")).toBeNull();
  });
});

describe("the history", () => {
  it("adds another operator's cue with its sender", async () => {
    const { server, stage } = await renderSheet();
    server.sendAction({
      name: "cue.send",
      payload: { stageId: stage.id, kind: "flash" },
    });
    await advanceTime(100);
    expect(screen.getByText("Theo")).toBeOnTheScreen();
  });

  it("pages back", async () => {
    const { user } = await renderSheet({
      historyPages: [
        [{}],
        [{ sentByName: "Mirela", issuedAt: getInstant("19:00") }],
      ],
    });
    await user.press(screen.getByRole("button", { name: "Show earlier cues" }));
    await advanceTime(100);
    expect(screen.getByText("Mirela")).toBeOnTheScreen();
  });

  it("offers a retry when it fails to load", async () => {
    await renderSheet({ historyPages: null });
    await advanceTime(30_000);
    expect(screen.getByRole("button", { name: "Try again" })).toBeOnTheScreen();
  });
});
