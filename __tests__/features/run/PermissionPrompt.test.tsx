import { screen } from "@testing-library/react-native";

import { buildScreen, buildSnapshot } from "../../support/builders";
import { pressButton } from "../../support/controlSteps";
import { renderApp } from "../../support/renderApp";

function renderWithNoPermissions(hasScreen: boolean) {
  const snapshot = buildSnapshot();
  return renderApp({
    snapshot,
    arrange({ adapters, server }) {
      adapters.notifications.permission = "undetermined";
      adapters.localLinkPermissions.status = {
        wifi: "undetermined",
        bluetooth: "undetermined",
      };
      if (hasScreen)
        server.putScreen(buildScreen({ stageId: snapshot.stages[0]!.id }));
    },
  });
}

test("nothing is asked until the show has a screen", async () => {
  await renderWithNoPermissions(false);
  expect(screen.queryByText("Before the show")).toBeNull();
});

test("Continue requests notifications and the local link", async () => {
  const { user, adapters } = await renderWithNoPermissions(true);
  await pressButton(user, "Continue");
  expect([
    adapters.notifications.permission,
    adapters.localLinkPermissions.status.wifi,
  ]).toEqual(["granted", "granted"]);
});
