import { randomUUID } from "node:crypto";

import { capture } from "../support/capture";
import { getButton } from "../support/controlSteps";
import { LONGEST_CUES, LONGEST_NAME } from "../support/displaySteps";
import { expect, test } from "../support/fixtures";
import { createServerClient } from "../support/serverClient";

test("help inbox", async ({ api, openOperator, server }) => {
  const { showId, stageId } = await api.createShow();
  await api.startSet(
    await api.createSet(stageId, { artist: "The Paper Lanterns" }),
  );
  const screenClient = createServerClient(
    server,
    (await api.pairScreen({ stageId, name: "Drum riser" })).token,
  );
  const { page, uplink } = await openOperator({
    showId,
    url: "setcall://help",
  });
  await expect(page.getByText("No one needs help")).toBeVisible();
  await capture(page, "help-empty");
  uplink.cut();
  await expect(page.getByText("No requests have arrived")).toBeVisible();
  await capture(page, "help-offline");
  uplink.restore();
  await page.getByText("No one needs help").waitFor();

  for (const [reason, state] of [
    ["Water", "resolved"],
    ["No sound in my in-ears", "acknowledged"],
    ["mic", null],
  ]) {
    const helpRequestId = randomUUID();
    await screenClient.sendAction("help.request", { helpRequestId, reason });
    if (state) await api.sendAction("help.update", { helpRequestId, state });
  }
  await expect(page.getByRole("region", { name: "mic" })).toBeVisible();
  await capture(page, "help-inbox");
  await getButton(page, "Resolve").first().click();
  await capture(page, "help-resolved-card");
});

test("the longest texts", async ({ api, openOperator, server }) => {
  const { showId, stageId } = await api.createShow({
    stageNames: [LONGEST_NAME],
  });
  const { token } = await api.pairScreen({ stageId, name: LONGEST_NAME });
  await createServerClient(server, token).sendAction("help.request", {
    helpRequestId: randomUUID(),
    reason: LONGEST_CUES.sentence,
  });
  const { page } = await openOperator({ showId, url: "setcall://help" });
  await getButton(page, "Acknowledge").waitFor();
  await capture(page, "help-longest-toast");
  await getButton(page, "Open").click();
  await capture(page, "help-longest");
});
