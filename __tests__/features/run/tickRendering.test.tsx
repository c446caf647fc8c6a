import { screen } from "@testing-library/react-native";

import {
  buildSet,
  buildSnapshot,
  buildStage,
  getInstant,
} from "../../support/builders";
import { advanceTime, renderApp } from "../../support/renderApp";

const STAGE_COUNT = 12;

function buildLiveStage(position: number) {
  return buildStage({
    name: `Stage ${position + 1}`,
    position,
    curfew: "23:00",
    sets: [
      buildSet({ state: "running", startedAt: getInstant("20:00") }),
      buildSet({ plannedStart: getInstant("20:45") }),
    ],
  });
}

/** React gives a host element a new props object whenever its component renders. */
function getPropsByElement() {
  return new Map(
    screen.container
      .queryAll(() => true)
      .map((element) => [element, element.props]),
  );
}

test("with 12 live stages, a tick re-renders only the digits", async () => {
  const stages = Array.from({ length: STAGE_COUNT }, (_, position) =>
    buildLiveStage(position),
  );
  await renderApp({
    snapshot: buildSnapshot({ stages }),
    localTime: "20:10:05",
    // The list mounts every card up to the link's target.
    arrange({ adapters }) {
      adapters.deepLinks.initialUrl = `setcall://run/${stages.at(-1)!.id}`;
    },
  });
  await advanceTime(1000);
  const previousProps = getPropsByElement();

  await advanceTime(1000);

  const renderedElements = [...getPropsByElement()]
    .filter(([element, props]) => props !== previousProps.get(element))
    .map(([element]) => element.props.role ?? element.children.join());
  expect(renderedElements).toEqual(stages.flatMap(() => ["timer", "19:53"]));
});
