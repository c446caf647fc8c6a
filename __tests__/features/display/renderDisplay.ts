import { randomUUID } from "node:crypto";

import type { CueKind, PairedScreen } from "../../../src/models/protocol";
import { buildScreen, buildSnapshot, SHOW_ID } from "../../support/builders";
import { buildLiveStage } from "../../support/displayBuilders";
import { advanceTime, renderApp } from "../../support/renderApp";

type RenderOptions = NonNullable<Parameters<typeof renderApp>[0]>;

/** Launches the app as a monitor of a stage with a running set. */
export async function renderDisplay(
  screenOverrides: Partial<PairedScreen> = {},
  arrange?: RenderOptions["arrange"],
) {
  const stage = buildLiveStage();
  const pairedScreen = buildScreen({ stageId: stage.id, ...screenOverrides });
  const app = await renderApp({
    session: pairedScreen,
    snapshot: buildSnapshot({ stages: [stage] }),
    localTime: "20:10",
    arrange,
  });
  return {
    ...app,
    pairedScreen,
    async sendCue(kind: CueKind) {
      app.server.sendAction({
        name: "cue.send",
        payload: { stageId: stage.id, kind },
      });
      await advanceTime();
    },
    async raiseEmergency(text: string) {
      const emergencyId = randomUUID();
      app.server.sendAction({
        name: "emergency.raise",
        payload: { showId: SHOW_ID, emergencyId, stageId: null, text },
      });
      await advanceTime();
      return emergencyId;
    },
  };
}
