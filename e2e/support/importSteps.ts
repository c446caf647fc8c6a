import type { Page } from "@playwright/test";

import { getButton, getField, openTab } from "./controlSteps";
import { STAGE_NAMES } from "./displaySteps";

const FIRST_WORDS = [
  "Velvet",
  "Paper",
  "Saint",
  "Dune",
  "Neon",
  "Harbour",
  "Glass",
  "Wild",
];
const SECOND_WORDS = ["Arcade", "Lanterns", "Cassette", "Radio", "Orchard"];

/** 40 acts of 40 minutes on 3 stages, hourly from 12:00 to past midnight, as artist, stage, start, end. */
export function buildLineupRows(): string[][] {
  return Array.from({ length: 40 }, (_, index) => {
    const hour = String((12 + Math.floor(index / 3)) % 24).padStart(2, "0");
    return [
      `${FIRST_WORDS[index % 8]} ${SECOND_WORDS[index % 5]}`,
      STAGE_NAMES[index % 3]!,
      `${hour}:00`,
      `${hour}:40`,
    ];
  });
}

export function formatLineup(rows: string[][], delimiter = ","): string {
  return [["Artist", "Stage", "Start", "End"], ...rows]
    .map((cells) => cells.join(delimiter))
    .join("\n");
}

export async function openOrderMenuItem(page: Page, name: string) {
  await openTab(page, "Order");
  await getButton(page, "Running order options").click();
  await getButton(page, name).click();
}

export async function chooseFile(
  page: Page,
  name: string,
  content: string | Buffer,
) {
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, "Choose a file").click();
  await (
    await fileChooser
  ).setFiles({ name, mimeType: "text/csv", buffer: Buffer.from(content) });
}

export async function pasteRows(page: Page, text: string) {
  await getField(page, "Or paste rows").fill(text);
  await getButton(page, "Preview pasted rows").click();
}
