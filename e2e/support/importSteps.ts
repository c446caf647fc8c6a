import type { Page } from "@playwright/test";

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

export const LINEUP_STAGE_NAMES = [
  "Main Stage",
  "Forest Tent",
  "Harbour Stage",
];

/** 40 acts of 40 minutes on 3 stages, hourly from 12:00 to past midnight, as artist, stage, start, end. */
export function buildLineupRows(): string[][] {
  return Array.from({ length: 40 }, (_, index) => {
    const hour = String((12 + Math.floor(index / 3)) % 24).padStart(2, "0");
    return [
      `${FIRST_WORDS[index % 8]} ${SECOND_WORDS[index % 5]}`,
      LINEUP_STAGE_NAMES[index % 3]!,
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
  await page.getByRole("tab", { name: "Order" }).click();
  await page.getByRole("button", { name: "Running order options" }).click();
  await page.getByRole("button", { name, exact: true }).click();
}

export async function chooseFile(
  page: Page,
  name: string,
  content: string | Buffer,
) {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose a file" }).click();
  await (
    await fileChooser
  ).setFiles({ name, mimeType: "text/csv", buffer: Buffer.from(content) });
}

export async function pasteRows(page: Page, text: string) {
  await page.getByRole("textbox", { name: "Or paste rows" }).fill(text);
  await page.getByRole("button", { name: "Preview pasted rows" }).click();
}

export async function applyPreview(
  page: Page,
  label: string | RegExp = /^Apply/,
) {
  await page.getByRole("button", { name: label }).click();
  await page.getByRole("button", { name: /^Tap again/ }).click();
}
