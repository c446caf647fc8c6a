import type {
  ImportPreview,
  ImportRow,
  Stage,
  StageSet,
} from "../../models/protocol";

/** A row of the file, or a pending set that the file no longer has. */
export interface PreviewItem extends Omit<ImportRow, "change" | "lineNumber"> {
  key: string;
  change: ImportRow["change"] | "missing";
  lineNumber: number | null;
}

export interface PreviewGroup {
  kind: "problems" | "changes" | "stage";
  stageName?: string;
  items: PreviewItem[];
}

function convertMissingSet(set: StageSet, stages: Stage[]): PreviewItem {
  return {
    key: set.id,
    change: "missing",
    lineNumber: null,
    artist: set.artist,
    stageName: stages.find(({ id }) => id === set.stageId)?.name ?? "",
    plannedStart: set.plannedStart,
    durationSeconds: set.durationSeconds,
    errors: [],
    warnings: [],
  };
}

/** The server writes instants in one format, so they sort as text. */
function compareStarts(a: PreviewItem, b: PreviewItem): number {
  const [startA, startB] = [a.plannedStart ?? "", b.plannedStart ?? ""];
  return Number(startA > startB) - Number(startA < startB);
}

/**
 * Returns the non-empty groups: rows to check with errors first, the changes of
 * a revision, and then each stage in running order.
 */
export function groupPreview(
  preview: ImportPreview,
  stages: Stage[],
): PreviewGroup[] {
  const rows = preview.rows.map((row) => ({
    ...row,
    key: String(row.lineNumber),
  }));
  const validRows = rows.filter((row) => row.change !== "invalid");
  const problems = [
    ...rows.filter((row) => row.change === "invalid"),
    ...validRows.filter((row) => row.warnings.length > 0),
  ];

  const itemsByStage = new Map<string, PreviewItem[]>(
    stages.map(({ name }) => [name, []]),
  );
  const missingItems = preview.missingSets.map((set) =>
    convertMissingSet(set, stages),
  );
  for (const item of [...validRows, ...missingItems]) {
    const items = itemsByStage.get(item.stageName) ?? [];
    items.push(item);
    itemsByStage.set(item.stageName, items);
  }

  const stageGroups = [...itemsByStage].map(([stageName, items]) => ({
    kind: "stage" as const,
    stageName,
    items: items.sort(compareStarts),
  }));
  const stageItems = stageGroups.flatMap(({ items }) => items);
  const isRevision = stageItems.some(({ change }) => change !== "create");
  const changes = stageItems.filter(({ change }) => change !== "unchanged");

  const groups: PreviewGroup[] = [
    { kind: "problems", items: problems },
    { kind: "changes", items: isRevision ? changes : [] },
    ...stageGroups,
  ];
  return groups.filter(({ items }) => items.length > 0);
}

export function countChanges({ rows }: ImportPreview) {
  const counts = { create: 0, update: 0, unchanged: 0, locked: 0, invalid: 0 };
  for (const { change } of rows) {
    counts[change] += 1;
  }
  return counts;
}
