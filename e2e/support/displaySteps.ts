import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import type { ShowApi } from "./showApi";

/** Returns the id of a new emergency for `stageId`, or for every stage of the show. */
export async function raiseEmergency(
  api: ShowApi,
  showId: string,
  text: string,
  stageId: string | null = null,
) {
  const emergencyId = randomUUID();
  await api.sendAction("emergency.raise", {
    showId,
    emergencyId,
    stageId,
    text,
  });
  return emergencyId;
}

/** A one-stage show whose 45-minute set is running. */
export async function createLiveShow(api: ShowApi, elapsedSeconds = 0) {
  const show = await api.createShow();
  const set = await api.createSet(show.stageId, {
    artist: "The Paper Lanterns",
    plannedStart: new Date(Date.now() - elapsedSeconds * 1000),
    durationSeconds: 2700,
  });
  return { ...show, set: await api.startSet(set, { elapsedSeconds }) };
}

export async function openLeaveDialog(page: Page) {
  await page.getByRole("button", { name: "Leave Display Mode" }).hover();
  await page.mouse.down();
  await page.getByRole("heading", { name: "Leave Display Mode?" }).waitFor();
  await page.mouse.up();
}

export const STAGE_NAMES = ["Main Stage", "Forest Tent", "Harbour Stage"];

/** 120 code points, the longest name. */
export const LONGEST_NAME =
  "The second monitor from the left on the upper truss behind the follow spot, facing the drum riser and the backing vocals";

/** 200 code points, the longest emergency. */
export const LONGEST_EMERGENCY =
  "Severe weather is ten minutes away. Stop playing, switch off all amplifiers, and leave the stage by the rear steps. Follow the stewards in yellow to the shelter behind gate four. Leave your equipment.";

/** Each is 120 code points, the longest cue. */
export const LONGEST_CUES = {
  sentence:
    "Guitar tech is coming on from stage left with the spare amp. Keep talking to the crowd and skip the second encore, okay?",
  word: "W".repeat(120),
  emoji: "🎸🥁🎤🔥".repeat(30),
  japanese: "残り時間は五分です。次の曲で最後にしてください。".repeat(5),
  arabic:
    "تبقى خمس دقائق، من فضلكم اختتموا الحفل. ".repeat(4).slice(0, 119) + "ن",
};
