import {
  accentColors,
  getCountdownNotification,
} from "../../../../../src/core/adapters/native/countdown/countdownNotification";
import { buildCountdownContent } from "../../../../support/buildCountdownContent";

const ENDS_AT = 60_000;

test("a running set names its stage, artist and next act beside a chronometer", () => {
  expect(getCountdownNotification(ENDS_AT, buildCountdownContent(), 0)).toEqual(
    {
      heading: "Main Stage",
      title: "The Paper Lanterns",
      body: "Ends 21:00 · Next: Mirela · 21:20",
      url: "setcall://run/main",
      accentColor: accentColors.running,
      chronometerEndsAt: ENDS_AT,
      remainingPercent: null,
    },
  );
});

test("at zero it turns red and says so, while the chronometer runs on", () => {
  expect(
    getCountdownNotification(ENDS_AT, buildCountdownContent(), ENDS_AT),
  ).toMatchObject({
    body: "Overrun since 21:00 · Next: Mirela · 21:20",
    accentColor: accentColors.overrun,
    chronometerEndsAt: ENDS_AT,
  });
});

test("a paused set shows frozen digits and no chronometer, however late it is", () => {
  const content = buildCountdownContent({
    caption: "Paused",
    pause: { digits: "12:10", remainingFraction: 0.27 },
  });
  expect(getCountdownNotification(ENDS_AT, content, 2 * ENDS_AT)).toMatchObject(
    {
      body: "12:10 · Paused · Next: Mirela · 21:20",
      accentColor: accentColors.paused,
      chronometerEndsAt: null,
      remainingPercent: 27,
    },
  );
});

test("the last set's body has no trailing separator", () => {
  const content = buildCountdownContent({ nextCaption: null });
  expect(getCountdownNotification(ENDS_AT, content, 0).body).toBe("Ends 21:00");
});
