import { i18n } from "../../../core/i18n";
import { getTextErrorMessage } from "../../../core/i18n/errorMessages";
import { MAX_SHORT_TEXT_LENGTH } from "../../../models/limits";
import type { Snapshot, StageInput } from "../../../models/protocol";
import {
  formatLocalTime,
  type LocalTime,
  parseLocalTime,
} from "../../../models/showTime";
import { normalizeText } from "../../../models/text";
import { parseWholeNumber } from "../../../models/wholeNumber";

const DEFAULT_CHANGEOVER_MINUTES = 15;
const MAX_CHANGEOVER_MINUTES = 240;

export interface StageDraft {
  /** The stage's id, or a local key when `isNew`. */
  id: string;
  isNew: boolean;
  name: string;
  /** Undefined for no curfew; null while the typed text is not a time. */
  curfew: LocalTime | null | undefined;
  changeoverText: string;
}

export interface ShowDraft {
  name: string;
  date: string;
  timeZone: string;
  stages: StageDraft[];
}

export function createStageDraft(id: string): StageDraft {
  return {
    id,
    isNew: true,
    name: "",
    curfew: undefined,
    changeoverText: String(DEFAULT_CHANGEOVER_MINUTES),
  };
}

export function createShowDraft({ show, stages }: Snapshot): ShowDraft {
  return {
    name: show.name,
    date: show.date,
    timeZone: show.timeZone,
    stages: stages.map((stage) => ({
      id: stage.id,
      isNew: false,
      name: stage.name,
      curfew: stage.curfew === null ? undefined : parseLocalTime(stage.curfew),
      changeoverText: String(Math.round(stage.minimumChangeoverSeconds / 60)),
    })),
  };
}

export function isSameValue(left: unknown, right: unknown): boolean {
  return JSON.stringify(left) === JSON.stringify(right);
}

/** Each field comes from `draft` if it differs from `base`, and otherwise from `latest`. */
function mergeFields<Fields extends object>(
  base: Fields,
  draft: Fields,
  latest: Fields,
): Fields {
  const merged = { ...latest };
  for (const key in draft) {
    if (!isSameValue(draft[key], base[key])) {
      merged[key] = draft[key];
    }
  }
  return merged;
}

/**
 * A three-way merge after a stale save. The request lists every stage, so
 * resending `draft` alone would delete a stage that another operator added.
 */
export function rebaseShowDraft(
  base: ShowDraft,
  draft: ShowDraft,
  latest: ShowDraft,
): ShowDraft {
  const findStage = ({ stages }: ShowDraft, stageId: string) =>
    stages.find(({ id }) => id === stageId);
  const getIds = ({ stages }: ShowDraft) => stages.map(({ id }) => id);
  const stageIds = isSameValue(getIds(draft), getIds(base))
    ? getIds(latest)
    : [
        ...getIds(draft),
        ...getIds(latest).filter((id) => !findStage(base, id)),
      ];
  const stages = stageIds.flatMap((id) => {
    const baseStage = findStage(base, id);
    const draftStage = findStage(draft, id);
    const latestStage = findStage(latest, id);
    if (!baseStage) {
      return draftStage ?? latestStage ?? [];
    }
    return draftStage && latestStage
      ? mergeFields(baseStage, draftStage, latestStage)
      : [];
  });
  return { ...mergeFields(base, draft, latest), stages };
}

function getStageErrors(stage: StageDraft, earlierStages: StageDraft[]) {
  const getNameKey = ({ name }: StageDraft) =>
    normalizeText(name).toLowerCase();
  const isRepeated = earlierStages.map(getNameKey).includes(getNameKey(stage));
  return {
    name:
      getTextErrorMessage(
        stage.name,
        MAX_SHORT_TEXT_LENGTH,
        i18n.t("shows:form.stageNameRequired"),
      ) ?? (isRepeated ? i18n.t("shows:form.stageNameRepeated") : null),
    curfew: stage.curfew === null ? i18n.t("picker.invalidTime") : null,
    changeover:
      parseWholeNumber(stage.changeoverText) <= MAX_CHANGEOVER_MINUTES
        ? null
        : i18n.t("shows:form.changeoverRange", { max: MAX_CHANGEOVER_MINUTES }),
  };
}

export type StageErrors = ReturnType<typeof getStageErrors>;

export function getShowNameError(name: string): string | null {
  return getTextErrorMessage(
    name,
    MAX_SHORT_TEXT_LENGTH,
    i18n.t("shows:form.nameRequired"),
  );
}

/** Returns null when the draft is valid. */
export function getShowErrors(draft: ShowDraft) {
  const name = getShowNameError(draft.name);
  const stages = draft.stages.map((stage, index) =>
    getStageErrors(stage, draft.stages.slice(0, index)),
  );
  return name !== null || stages.flatMap(Object.values).some(Boolean)
    ? { name, stages }
    : null;
}

export type ShowErrors = ReturnType<typeof getShowErrors>;

export function createStageInput(stage: StageDraft): StageInput {
  return {
    id: stage.isNew ? undefined : stage.id,
    name: stage.name,
    curfew: stage.curfew ? formatLocalTime(stage.curfew, true) : null,
    minimumChangeoverSeconds: parseWholeNumber(stage.changeoverText) * 60,
  };
}
