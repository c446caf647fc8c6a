import { act, screen } from "@testing-library/react-native";

import { ConnectionBanner } from "../../src/components/ConnectionBanner";
import { TwoTapButton } from "../../src/components/TwoTapButton";
import { createSetDraft } from "../../src/models/setDrafts";
import { buildSet, buildSnapshot, buildStage } from "../support/builders";
import { getButton } from "../support/controlSteps";
import { advanceTime, renderWithProviders } from "../support/renderApp";

const stage = buildStage({ sets: [buildSet()] });

function renderBanner() {
  return renderWithProviders(
    <>
      <ConnectionBanner />
      <TwoTapButton
        label="Start"
        effect="Start the set"
        onConfirm={jest.fn()}
      />
    </>,
    { snapshot: buildSnapshot({ stages: [stage] }) },
  );
}

test("offline, the banner counts the queued actions", async () => {
  const { services, uplink } = await renderBanner();

  await act(async () => {
    uplink.cut();
    await services.sync.sendAction(createSetDraft(stage.sets[0]!, "start"));
  });

  expect(getButton(/No internet/)).toHaveTextContent(/1 queued/);
});

test("the banner waits for an armed control, which it would move", async () => {
  const { uplink, user } = await renderBanner();
  await user.press(getButton("Start"));

  await act(() => uplink.cut());
  expect(screen.queryByText("No internet.")).toBeNull();
  await advanceTime(3000);
  expect(screen.getByText("No internet.")).toBeOnTheScreen();
});
