import { capture } from "../support/capture";
import { tapTwice } from "../support/controlSteps";
import { createLiveShow } from "../support/displaySteps";
import { expect, test } from "../support/fixtures";

test("cue sheet", async ({ api, openOperator, openScreen }) => {
  const { showId, stageId, set } = await createLiveShow(api, 26 * 60);
  const { page, uplink } = await openOperator({
    showId,
    name: "Ana",
    url: `setcall://cues/${stageId}`,
  });
  const sheet = page.getByRole("dialog");
  await expect(sheet.getByText("No cues sent")).toBeVisible();
  await capture(page, "cues-no-monitor");

  await openScreen({ stageId, name: "Downstage centre" });
  const riser = await openScreen({ stageId, name: "Drum riser" });
  for (const text of ["Closer to the mic", "One more song"]) {
    await api.sendAction("cue.send", {
      stageId,
      setId: set.id,
      kind: "custom",
      text,
    });
  }
  await tapTwice(sheet, "Final song");
  await expect(sheet.getByText("On 2 of 2 monitors")).toBeVisible();
  await capture(page, "cues-delivered");

  await capture(page, "cues-armed", async () => {
    await sheet.getByLabel("Custom cue").clear();
    await sheet.getByLabel("Custom cue").fill("Tech on stage left");
    await sheet.getByRole("button", { name: "Send" }).click();
  });

  await sheet.getByLabel("Custom cue").fill("Keep talking. ".repeat(9));
  await capture(page, "cues-too-long");
  await sheet.getByLabel("Custom cue").clear();

  await riser.page.close();
  await tapTwice(sheet, "Wrap up");
  await expect(sheet.getByText("Not on Drum riser")).toBeVisible();
  await capture(page, "cues-monitor-missing");

  await page.evaluate(() =>
    window.setcallAdapters.network.setStatus({
      isConnected: false,
      isWifi: false,
    }),
  );
  uplink.cut();
  await tapTwice(sheet, "Blackout");
  await expect(sheet.getByText(/Queued|On 1 of 2/).first()).toBeVisible();
  await capture(page, "cues-offline");
});
