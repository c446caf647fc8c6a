import { screen } from "@testing-library/react-native";

import { displayTheme } from "../../../src/app/theme";
import { DisplayPreview } from "../../../src/components/DisplayView/DisplayPreview";
import { DisplayView } from "../../../src/components/DisplayView/DisplayView";
import type { DisplayContent, StageSet } from "../../../src/models/protocol";
import {
  buildCue,
  buildEmergency,
  buildSet,
  buildStage,
  getInstant,
} from "../../support/builders";
import {
  buildContent,
  buildLiveStage,
  buildRunningSet,
} from "../../support/displayBuilders";
import { advanceTime, renderWithProviders } from "../../support/renderApp";

const { colors } = displayTheme;

function renderContent(content: DisplayContent, localTime = "20:10") {
  return renderWithProviders(
    <DisplayView content={content} width={844} height={390} />,
    {
      session: "signedOut",
      localTime,
    },
  );
}

function renderMonitor(sets: StageSet[], localTime?: string) {
  return renderContent(buildContent(buildStage({ sets })), localTime);
}

function renderLiveMonitor(overrides: Partial<DisplayContent>) {
  return renderContent(buildContent(buildLiveStage(), overrides));
}

function renderBoard(sets: StageSet[]) {
  return renderContent(buildContent(buildStage({ sets }), { role: "board" }));
}

describe("a monitor", () => {
  it.each([
    ["20:10", "20:00", colors.onSurface],
    ["20:25", "5:00", colors.warning],
    ["20:31:12", "−1:12", colors.overrun],
  ])(
    "at %s reads %s in its phase's color",
    async (localTime, digits, color) => {
      await renderMonitor([buildRunningSet()], localTime);
      expect(screen.getByText(digits)).toHaveStyle({ color });
    },
  );

  it("freezes and labels a paused set", async () => {
    await renderMonitor([
      buildRunningSet({ state: "paused", pausedAt: getInstant("20:05") }),
    ]);
    expect(screen.getByText("Paused")).toBeOnTheScreen();
    expect(screen.getByRole("timer")).toHaveTextContent("25:00");
  });

  it("counts down to the next act in blue", async () => {
    await renderMonitor([buildSet()], "19:51:18");
    expect(screen.getByText("8:42")).toHaveStyle({ color: colors.primary });
  });

  it("reads Ready once the expected start passes", async () => {
    await renderMonitor([buildSet()], "19:59:59");
    await advanceTime(1000);
    expect(screen.getByText("Ready")).toBeOnTheScreen();
    expect(screen.queryByRole("timer")).toBeNull();
  });

  it("says when the stage has no sets", async () => {
    await renderMonitor([]);
    expect(screen.getByText("No sets yet")).toBeOnTheScreen();
  });

  it("says when the show is over", async () => {
    await renderMonitor([
      buildRunningSet({ state: "done", endedAt: getInstant("20:05") }),
    ]);
    expect(screen.getByText("Show over")).toBeOnTheScreen();
  });

  it("keeps the countdown beside a text cue", async () => {
    await renderLiveMonitor({ cue: buildCue({ kind: "final_song" }) });
    expect(screen.getByText("FINAL SONG")).toBeOnTheScreen();
    expect(screen.getByRole("timer")).toHaveTextContent("20:00");
  });

  it("draws no text in a blackout", async () => {
    await renderLiveMonitor({ cue: buildCue({ kind: "blackout" }) });
    expect(screen.queryAllByText(/./)).toEqual([]);
  });

  it("draws an emergency over a blackout", async () => {
    await renderLiveMonitor({
      cue: buildCue({ kind: "blackout" }),
      emergencies: [buildEmergency()],
    });
    expect(screen.getByText("Stop playing.")).toBeOnTheScreen();
  });

  it("shows three emergencies at once, newest first", async () => {
    const emergencies = ["Alarm 1", "Alarm 2", "Alarm 3"].map((text) =>
      buildEmergency({ text }),
    );
    await renderLiveMonitor({ emergencies });
    expect(
      screen.getAllByText(/Alarm/).map(({ props }) => props.children),
    ).toEqual(["Alarm 3", "Alarm 2", "Alarm 1"]);
  });

  it("keeps the newest of four emergencies while the others page", async () => {
    const emergencies = [1, 2, 3, 4].map((number) =>
      buildEmergency({ text: `Alarm ${number}` }),
    );
    await renderLiveMonitor({ emergencies });
    const readPage = () =>
      screen.getAllByText(/Alarm/).map(({ props }) => props.children);
    const firstPage = readPage();
    await advanceTime(8000);
    expect(new Set([firstPage, readPage()])).toEqual(
      new Set([
        ["Alarm 4", "Alarm 3", "Alarm 2"],
        ["Alarm 4", "Alarm 1"],
      ]),
    );
  });

  it("ignores the system's text scale", async () => {
    await renderLiveMonitor({ cue: buildCue({ kind: "custom", text: "Hi" }) });
    const scales = screen
      .getAllByText(/./)
      .map(({ props }) => props.allowFontScaling);
    expect(new Set(scales)).toEqual(new Set([false]));
  });
});

it.each(["monitor", "board"] as const)(
  "a tick on a %s re-renders only the digits",
  async (role) => {
    const sets = [
      buildRunningSet(),
      buildSet({ plannedStart: getInstant("21:00") }),
    ];
    await renderContent(
      buildContent(buildStage({ sets }), { role }),
      "20:10:05",
    );
    const previousStyles = screen
      .getAllByText(/./)
      .map(({ props }) => props.style);
    await advanceTime(1000);
    // Every render builds a new style array.
    const renderedTexts = screen
      .getAllByText(/./)
      .filter(({ props }, index) => props.style !== previousStyles[index])
      .map(({ props }) => props.children);
    expect(renderedTexts).toEqual(["19:54"]);
  },
);

describe("a board", () => {
  it("says until when the live set plays", async () => {
    await renderBoard([buildRunningSet()]);
    expect(screen.getByText("On now · until 20:30")).toBeOnTheScreen();
  });

  it("shows the planned time beside a later expected time", async () => {
    await renderBoard([
      buildRunningSet({ extendedSeconds: 420 }),
      buildSet({ plannedStart: getInstant("20:45") }),
    ]);
    expect(screen.getByText("20:52")).toBeOnTheScreen();
    expect(screen.getByText("was 20:45")).toBeOnTheScreen();
  });

  it("features the next act between sets", async () => {
    await renderBoard([buildSet({ plannedStart: getInstant("20:45") })]);
    expect(screen.getByText("Up next · 20:45")).toBeOnTheScreen();
  });

  describe("with a long lineup", () => {
    const ARTISTS = Array.from({ length: 12 }, (_, index) => `Act ${index}`);

    async function collectPages() {
      await renderBoard([
        buildRunningSet(),
        ...ARTISTS.map((artist) => buildSet({ artist })),
      ]);
      const pages: string[][] = [];
      for (let pageIndex = 0; pageIndex < ARTISTS.length; pageIndex += 1) {
        pages.push(
          screen.getAllByText(/^Act/).map(({ props }) => props.children),
        );
        await advanceTime(8000);
      }
      return pages;
    }

    it("shows every act with no touch", async () => {
      expect(new Set((await collectPages()).flat())).toEqual(new Set(ARTISTS));
    });

    it("keeps the next act on every page", async () => {
      expect(new Set((await collectPages()).map(([first]) => first))).toEqual(
        new Set(["Act 0"]),
      );
    });
  });
});

it("a preview's label names the cue that it shows", async () => {
  const content = buildContent(buildLiveStage(), { cue: buildCue() });
  await renderWithProviders(<DisplayPreview content={content} width={160} />);
  expect(
    screen.getByRole("img", { name: "Screen preview: Wrap up" }),
  ).toBeOnTheScreen();
});
