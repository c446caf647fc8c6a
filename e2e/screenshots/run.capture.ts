import { capture } from "../support/capture";
import { getButton, getField, tapTwice } from "../support/controlSteps";
import { expect, test } from "../support/fixtures";
import type { ShowApi } from "../support/showApi";

const getTimeIn = (minutes: number) => new Date(Date.now() + minutes * 60_000);

async function addSet(
  api: ShowApi,
  stageId: string,
  artist: string,
  startInMinutes: number,
  minutes = 45,
) {
  return api.createSet(stageId, {
    artist,
    plannedStart: getTimeIn(startInMinutes),
    durationSeconds: minutes * 60,
  });
}

async function createFestival(api: ShowApi) {
  const { showId, stageIds } = await api.createShow({
    name: "Northlight Festival",
    stageNames: ["Main Stage", "Forest Tent", "Harbour Stage"],
  });
  const [mainId, tentId, harbourId] = stageIds;
  const headliner = await api.startSet(
    await addSet(api, mainId, "The Paper Lanterns", -26),
    { elapsedSeconds: 1578 },
  );
  await addSet(api, mainId, "Mirela & the Tides", 39, 60);
  await api.startSet(await addSet(api, tentId, "Kōji Static", -51), {
    elapsedSeconds: 2772,
  });
  await addSet(api, tentId, "Low Orbit Choir", 9);
  await addSet(api, harbourId, "Dune Radio", 9);
  await addSet(api, harbourId, "Oda Brekke", 80, 50);
  return { showId, headliner };
}

test("run: a live show", async ({ api, openOperator }) => {
  const { showId, headliner } = await createFestival(api);
  const { page } = await openOperator({ showId });
  await expect(page.getByText("The Paper Lanterns")).toBeVisible();
  await capture(page, "run-live");
  await capture(page, "run-armed", async () => {
    await getButton(page, "End set").first().click();
    await getButton(page, "Changeover").first().click();
  });

  await getButton(page, "Adjust time").first().click();
  await capture(page, "run-adjust");
  await getField(page, "Extend by").fill("90");
  await capture(page, "run-adjust-error");
  await getButton(page, "Close").click();

  await api.sendSetCommand(headliner, "pause");
  await getButton(page, "Hold all stages").click();
  await capture(page, "run-hold");
  await getButton(page, "Close").click();
  await capture(page, "run-paused");
});

test("run: between sets, finished and empty", async ({ api, openOperator }) => {
  const { showId, stageIds } = await api.createShow({
    stageNames: ["Main Stage", "Forest Tent", "Harbour Stage"],
  });
  for (const stageId of stageIds.slice(0, 2)) {
    await api.sendSetCommand(
      await api.startSet(await addSet(api, stageId, "Velvet Arcade", -57), {
        elapsedSeconds: 3000,
      }),
      "end",
    );
  }
  await addSet(api, stageIds[0], "Saint Cassette", 8);
  const { page } = await openOperator({ showId });
  await expect(page.getByText("Between sets")).toBeVisible();
  await capture(page, "run-idle");
});

test("run: the longest text, a cue and a curfew", async ({
  api,
  openOperator,
}) => {
  const name =
    "The Extraordinarily Long-Winded Travelling Orchestra of the Northern Isles and Their Very Many Special Guests on Strings";
  const { showId, stageId } = await api.createShow({
    name,
    stageNames: [name],
  });
  const { show } = await api.getSnapshot(showId);
  await api.request("PUT", `/shows/${showId}`, {
    ...show,
    stages: [
      { id: stageId, name, curfew: "06:00", minimumChangeoverSeconds: 900 },
    ],
  });
  const set = await api.startSet(await addSet(api, stageId, name, -42), {
    elapsedSeconds: 2520,
  });
  await addSet(api, stageId, name, 20, 600);
  await api.sendAction("cue.send", {
    stageId,
    kind: "custom",
    text: name,
    setId: set.id,
  });
  const { page } = await openOperator({ showId });
  await expect(page.getByText("Ending soon")).toBeVisible();
  await capture(page, "run-longest");
});

test("run: no show", async ({ openOperator }) => {
  const { page } = await openOperator();
  await page.getByRole("tab", { name: "Run" }).click();
  await capture(page, "run-no-show");
});

test("run: offline, the queue and a dropped change", async ({
  api,
  openOperator,
}) => {
  const { showId, headliner } = await createFestival(api);
  const { page, uplink } = await openOperator({ showId });
  await expect(page.getByText("The Paper Lanterns")).toBeVisible();
  uplink.cut();
  const card = page.getByRole("region", { name: "Main Stage" });
  await tapTwice(card, "Extend by 5 minutes");
  await tapTwice(card, "Pause");
  await capture(page, "run-offline");
  await page.getByRole("button", { name: /No internet/ }).click();
  await capture(page, "queue-offline");

  await api.sendSetCommand(headliner, "extend", { seconds: 60 });
  uplink.restore();
  await expect(getButton(page, "Apply again")).toBeVisible();
  await capture(page, "queue-dropped");
  await getButton(page, "Dismiss").click();
  await capture(page, "queue-empty");
});
