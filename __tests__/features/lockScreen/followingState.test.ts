import { FREE_TIMER_ID } from "../../../src/features/lockScreen/expectedLockScreen";
import { MINUTE_MS } from "../../../src/models/instant";
import {
  createLocalTimer,
  startLocalTimer,
} from "../../../src/models/LocalTimer";
import { getTimeMs } from "../../support/builders";
import {
  createLockScreenScenario,
  flushPromises,
} from "./createLockScreenScenario";

const TWO_STAGES = ["Main Stage", "Forest Tent"];

const createRunningTimer = () =>
  startLocalTimer(createLocalTimer(300), Date.now());

describe("picking a stage", () => {
  test("a show with one stage needs no pick", async () => {
    const { liveCountdown, stages } = await createLockScreenScenario();
    expect(liveCountdown.calls).toMatchObject([
      {
        method: "start",
        setId: stages[0]!.sets[0]!.id,
        endsAt: getTimeMs("20:30"),
      },
    ]);
  });

  test("a show with two stages shows nothing before a pick", async () => {
    const scenario = await createLockScreenScenario(TWO_STAGES);
    expect(scenario.listMethods()).toEqual([]);
  });

  test("picking another stage updates the same activity", async () => {
    const scenario = await createLockScreenScenario(TWO_STAGES);
    await scenario.pinStage(scenario.stages[0]!.id);
    await scenario.pinStage(scenario.stages[1]!.id);
    expect(scenario.liveCountdown.calls).toMatchObject([
      { method: "start", content: { heading: "Main Stage" } },
      { method: "update", content: { heading: "Forest Tent" } },
    ]);
  });

  test("the pick survives a relaunch", async () => {
    const scenario = await createLockScreenScenario(TWO_STAGES);
    await scenario.pinStage(scenario.stages[1]!.id);
    await scenario.relaunch(scenario.liveCountdown.end);
    expect(scenario.getLastCall()).toMatchObject({
      method: "start",
      content: { heading: "Forest Tent" },
    });
  });
});

describe("following the drawn state", () => {
  test("another operator's extension moves the end", async () => {
    const scenario = await createLockScreenScenario();
    await scenario.sendAsOtherOperator("extend", { seconds: 300 });
    expect(scenario.getLastCall()).toMatchObject({
      method: "update",
      endsAt: getTimeMs("20:35"),
    });
  });

  test("a pause that is only queued freezes the digits", async () => {
    const scenario = await createLockScreenScenario();
    scenario.device.uplink.cut();
    await scenario.device.services.sync.sendAction(
      scenario.buildCommand("pause"),
    );
    await flushPromises();
    expect(scenario.getLastCall()).toMatchObject({
      content: { pause: { digits: "20:00" } },
    });
  });

  test("a changeover in the background updates the same activity", async () => {
    const scenario = await createLockScreenScenario();
    const nextSetId = scenario.stages[0]!.sets[1]!.id;
    await scenario.setForeground(false);
    await scenario.sendAsOtherOperator("changeover", { nextSetId });
    expect(scenario.liveCountdown.calls).toMatchObject([
      { method: "start" },
      { method: "update", setId: nextSetId, content: { title: "Mirela" } },
    ]);
  });

  test("the end is on the device's clock when that is 90 s ahead", async () => {
    const scenario = await createLockScreenScenario();
    await scenario.relaunch(
      () => (scenario.device.adapters.clock.wallOffsetMs = 90_000),
    );
    expect(scenario.getLastCall()).toMatchObject({
      endsAt: getTimeMs("20:31:30"),
    });
  });

  test("an awake app redraws at zero", async () => {
    const scenario = await createLockScreenScenario(TWO_STAGES);
    await scenario.setLocalTimer(
      startLocalTimer(createLocalTimer(5), Date.now()),
    );
    await jest.advanceTimersByTimeAsync(5000);
    expect(scenario.listMethods()).toEqual(["start", "update"]);
  });

  test("an awake app keeps the time of the last update current", async () => {
    const scenario = await createLockScreenScenario();
    await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);
    expect(scenario.getLastCall()).toMatchObject({
      content: { updatedCaption: "Updated 20:12" },
    });
  });

  test("a pass that changes nothing visible makes no call", async () => {
    const scenario = await createLockScreenScenario();
    await scenario.sendAsOtherOperator("pause");
    await jest.advanceTimersByTimeAsync(1000);
    await scenario.setForeground(false);
    expect(scenario.listMethods()).toEqual(["start", "update"]);
  });
});

describe("ending", () => {
  test("it ends when the set is done", async () => {
    const scenario = await createLockScreenScenario();
    await scenario.sendAsOtherOperator("end");
    expect(scenario.listMethods()).toEqual(["start", "end"]);
  });

  test("it ends on unpinning", async () => {
    const scenario = await createLockScreenScenario();
    await scenario.pinStage(null);
    expect(scenario.listMethods()).toEqual(["start", "end"]);
  });

  test("it ends on sign-out", async () => {
    const scenario = await createLockScreenScenario();
    await scenario.device.services.session.signOut();
    await flushPromises();
    expect(scenario.listMethods()).toEqual(["start", "end"]);
  });

  test("a running free timer takes over when the set is done", async () => {
    const scenario = await createLockScreenScenario();
    await scenario.setLocalTimer(createRunningTimer());
    await scenario.sendAsOtherOperator("end");
    expect(scenario.liveCountdown.calls).toMatchObject([
      { method: "start" },
      { method: "update", setId: FREE_TIMER_ID },
    ]);
  });

  test("it ends when the free timer is reset", async () => {
    const scenario = await createLockScreenScenario(TWO_STAGES);
    await scenario.setLocalTimer(createRunningTimer());
    await scenario.setLocalTimer(createLocalTimer(300));
    expect(scenario.listMethods()).toEqual(["start", "end"]);
  });
});

describe("the background service", () => {
  test("it runs between sets", async () => {
    const scenario = await createLockScreenScenario();
    await scenario.sendAsOtherOperator("end");
    expect(scenario.liveCountdown.isServiceRunning).toBe(true);
  });

  test("it stops on unpinning, even in the background", async () => {
    const scenario = await createLockScreenScenario();
    await scenario.setForeground(false);
    await scenario.pinStage(null);
    expect(scenario.liveCountdown.isServiceRunning).toBe(false);
  });

  test("it waits for the foreground to start", async () => {
    const scenario = await createLockScreenScenario(TWO_STAGES);
    await scenario.setForeground(false);
    await scenario.pinStage(scenario.stages[0]!.id);
    expect(scenario.liveCountdown.isServiceRunning).toBe(false);
    await scenario.setForeground(true);
    expect(scenario.liveCountdown.isServiceRunning).toBe(true);
  });
});
