import { RENEWAL_AGE_MS } from "../../../src/features/lockScreen/createReconciler";
import { startLockScreenController } from "../../../src/features/lockScreen/startLockScreenController";
import { buildCountdownContent } from "../../support/buildCountdownContent";
import { getTimeMs } from "../../support/builders";
import { createFakeServer } from "../../support/createFakeServer";
import { createTestDevice } from "../../support/createTestDevice";
import {
  createLockScreenScenario,
  flushPromises,
} from "./createLockScreenScenario";

afterEach(() => jest.restoreAllMocks());

/** Moves the clock with no timer firing, as a suspension does. */
const skipTime = (durationMs: number) =>
  jest.setSystemTime(Date.now() + durationMs);

describe("after a relaunch", () => {
  test("the existing activity is adopted, not duplicated", async () => {
    const scenario = await createLockScreenScenario();
    await scenario.relaunch();
    expect(scenario.listMethods()).toEqual(["start", "update"]);
  });

  test("an existing activity whose set ended meanwhile is ended", async () => {
    const scenario = await createLockScreenScenario();
    await scenario.relaunch(() => scenario.sendAsOtherOperator("end"));
    expect(scenario.getLastCall()).toEqual({ method: "end" });
  });

  test("an existing activity stays until the stored state is restored", async () => {
    jest.useFakeTimers();
    const { adapters, services } = createTestDevice(createFakeServer());
    await adapters.liveCountdown.start("set-1", 0, buildCountdownContent());
    startLockScreenController(services);
    await flushPromises();
    expect(await adapters.liveCountdown.getStatus()).not.toBeNull();
    await services.start();
    await flushPromises();
    expect(await adapters.liveCountdown.getStatus()).toBeNull();
  });
});

describe("a dismissed countdown", () => {
  test("stays dismissed while its set changes", async () => {
    const scenario = await createLockScreenScenario();
    await scenario.liveCountdown.dismiss();
    await scenario.sendAsOtherOperator("extend", { seconds: 60 });
    expect(scenario.listMethods()).toEqual(["start"]);
  });

  test("stays dismissed after a relaunch", async () => {
    const scenario = await createLockScreenScenario();
    await scenario.relaunch(scenario.liveCountdown.dismiss);
    expect(scenario.listMethods()).toEqual(["start"]);
  });

  test("returns for the next set", async () => {
    const scenario = await createLockScreenScenario();
    await scenario.liveCountdown.dismiss();
    await scenario.sendAsOtherOperator("changeover", {
      nextSetId: scenario.stages[0]!.sets[1]!.id,
    });
    expect(scenario.listMethods()).toEqual(["start", "start"]);
  });

  test("returns when the stage is pinned again", async () => {
    const scenario = await createLockScreenScenario();
    await scenario.liveCountdown.dismiss();
    await scenario.pinStage(null);
    await scenario.pinStage(scenario.stages[0]!.id);
    expect(scenario.listMethods()).toEqual(["start", "end", "start"]);
  });
});

describe("in the background", () => {
  async function startSetInBackground(requiresForegroundToStart: boolean) {
    const scenario = await createLockScreenScenario();
    Object.assign(scenario.liveCountdown, { requiresForegroundToStart });
    await scenario.setForeground(false);
    await scenario.sendAsOtherOperator("end");
    await scenario.sendAsOtherOperator("start", {}, 1);
    return scenario;
  }

  test("iOS starts a new set's countdown only on wake", async () => {
    const scenario = await startSetInBackground(true);
    expect(scenario.listMethods()).toEqual(["start", "end"]);
    await scenario.setForeground(true);
    expect(scenario.listMethods()).toEqual(["start", "end", "start"]);
  });

  test("Android starts it at once", async () => {
    const scenario = await startSetInBackground(false);
    expect(scenario.listMethods()).toEqual(["start", "end", "start"]);
  });

  test("waking from a suspension reconciles at once", async () => {
    const scenario = await createLockScreenScenario();
    await scenario.setForeground(false);
    jest.setSystemTime(getTimeMs("20:25"));
    await scenario.setForeground(true);
    expect(scenario.getLastCall()).toMatchObject({
      content: { updatedCaption: "Updated 20:25" },
    });
  });
});

describe("renewal before the 8-hour limit", () => {
  test("an old activity is replaced on wake, without ending first", async () => {
    const scenario = await createLockScreenScenario();
    await scenario.setForeground(false);
    skipTime(RENEWAL_AGE_MS);
    await scenario.setForeground(true);
    expect(scenario.listMethods()).toEqual(["start", "update", "start"]);
  });

  test("an app that stays open renews by itself", async () => {
    const scenario = await createLockScreenScenario();
    await jest.advanceTimersByTimeAsync(RENEWAL_AGE_MS);
    expect(await scenario.liveCountdown.getStatus()).toMatchObject({
      createdAt: Date.now(),
    });
  });

  test("an old activity is only updated in the background", async () => {
    const scenario = await createLockScreenScenario();
    skipTime(RENEWAL_AGE_MS);
    await scenario.setForeground(false);
    expect(scenario.listMethods()).toEqual(["start", "update"]);
  });
});

describe("switched off in the system settings", () => {
  test("the countdown and the service stop", async () => {
    const scenario = await createLockScreenScenario();
    scenario.liveCountdown.setEnabled(false);
    await flushPromises();
    await scenario.sendAsOtherOperator("pause");
    expect(scenario.listMethods()).toEqual(["start", "end"]);
    expect(scenario.liveCountdown.isServiceRunning).toBe(false);
  });

  test("switching it on again starts the countdown", async () => {
    const scenario = await createLockScreenScenario();
    scenario.liveCountdown.setEnabled(false);
    await flushPromises();
    scenario.liveCountdown.setEnabled(true);
    await flushPromises();
    expect(scenario.listMethods()).toEqual(["start", "end", "start"]);
  });
});

describe("calls to the OS", () => {
  test("changes during a slow start become one update after it", async () => {
    const scenario = await createLockScreenScenario(["Main Stage", "Tent"]);
    const { start } = scenario.liveCountdown;
    scenario.liveCountdown.start = async (...args) => {
      await new Promise((resolve) => setTimeout(resolve, 1000));
      await start(...args);
    };
    await scenario.pinStage(scenario.stages[0]!.id);
    await scenario.sendAsOtherOperator("extend", { seconds: 60 });
    await scenario.sendAsOtherOperator("extend", { seconds: 60 });
    await jest.advanceTimersByTimeAsync(2000);
    expect(scenario.liveCountdown.calls).toMatchObject([
      { method: "start", endsAt: getTimeMs("20:30") },
      { method: "update", endsAt: getTimeMs("20:32") },
    ]);
  });

  test("a refused update is logged and tried again on the next pass", async () => {
    const warn = jest.spyOn(console, "warn").mockImplementation();
    const scenario = await createLockScreenScenario();
    jest
      .spyOn(scenario.liveCountdown, "update")
      .mockRejectedValueOnce(new Error("refused"));
    await scenario.sendAsOtherOperator("extend", { seconds: 60 });
    await scenario.setForeground(false);
    expect(warn).toHaveBeenCalledWith(expect.any(String), "refused");
    expect(scenario.getLastCall()).toMatchObject({
      endsAt: getTimeMs("20:31"),
    });
  });
});
