import { isEmergencyForStage } from "./displayContent";
import { parseInstant } from "./instant";
import type { Cue, Emergency, PairedScreen, ScreenReport } from "./protocol";

/** How long a reachable screen may take to report before it is named as missing. */
export const REPORT_TIMEOUT_MS = 3000;

export interface ReceiptContext {
  screens: PairedScreen[];
  /** Whether this device is connected to the server. */
  isOnline: boolean;
  /** Whether the action still waits for the server's acknowledgement. */
  isPending: boolean;
  isReportOverdue: boolean;
}

export interface ScreenSummary {
  name: string;
  isReachable: boolean;
}

export interface Receipt {
  status:
    | "noScreens"
    | "sending"
    | "queued"
    | "hiddenByEmergency"
    | "partial"
    | "complete";
  targetCount: number;
  shownCount: number;
  missingScreens: ScreenSummary[];
}

export function isReportOverdue(issuedAt: string, nowMs: number): boolean {
  return nowMs - parseInstant(issuedAt) >= REPORT_TIMEOUT_MS;
}

/** An `internet` link and its report are current only while this device is online. */
export function isScreenReachable(
  { link }: PairedScreen,
  isOnline: boolean,
): boolean {
  return link === "local" || (link === "internet" && isOnline);
}

function summarizeScreen(
  screen: PairedScreen,
  isOnline: boolean,
): ScreenSummary {
  return {
    name: screen.name,
    isReachable: isScreenReachable(screen, isOnline),
  };
}

export function getStageMonitors(
  screens: PairedScreen[],
  stageId: string,
): PairedScreen[] {
  return screens.filter(
    (screen) => screen.stageId === stageId && screen.role === "monitor",
  );
}

function getReceipt(
  targets: PairedScreen[],
  isShownIn: (report: ScreenReport) => boolean,
  context: ReceiptContext,
): Receipt {
  const { isOnline, isPending } = context;
  // Only the local link can deliver an action that the server has not acknowledged.
  const isShownOn = (screen: PairedScreen) =>
    isScreenReachable(screen, isOnline && !isPending) &&
    screen.report !== null &&
    isShownIn(screen.report);
  const missingScreens = targets
    .filter((screen) => !isShownOn(screen))
    .map((screen) => summarizeScreen(screen, isOnline));
  const shownCount = targets.length - missingScreens.length;

  function getStatus(): Receipt["status"] {
    if (targets.length === 0) return "noScreens";
    if (missingScreens.length === 0) return "complete";
    const isReportExpected =
      !context.isReportOverdue &&
      missingScreens.some(({ isReachable }) => isReachable);
    if (isReportExpected) return "sending";
    if (isPending && shownCount === 0) return isOnline ? "sending" : "queued";
    return "partial";
  }

  return {
    status: getStatus(),
    targetCount: targets.length,
    shownCount,
    missingScreens,
  };
}

function hasEmergency(report: ScreenReport | null): boolean {
  return report !== null && report.content.emergencies.length > 0;
}

function isCueShownIn(report: ScreenReport, cue: Cue): boolean {
  if (cue.kind === "flash") return report.flashId === cue.id;
  if (cue.kind === "clear") return report.content.cue === null;
  return report.content.cue?.id === cue.id && !hasEmergency(report);
}

/** A cue targets its one screen, or else every monitor of its stage. */
export function getCueReceipt(cue: Cue, context: ReceiptContext): Receipt {
  const targets =
    cue.screenId === null
      ? getStageMonitors(context.screens, cue.stageId)
      : context.screens.filter(({ id }) => id === cue.screenId);
  const receipt = getReceipt(
    targets,
    (report) => isCueShownIn(report, cue),
    context,
  );
  const isHidden =
    receipt.status === "partial" &&
    receipt.shownCount === 0 &&
    targets.some(
      (screen) =>
        isScreenReachable(screen, context.isOnline) &&
        hasEmergency(screen.report),
    );
  return isHidden ? { ...receipt, status: "hiddenByEmergency" } : receipt;
}

/** An emergency targets the monitors and boards of its stage, or of its whole show. */
export function getEmergencyReceipt(
  emergency: Emergency,
  context: ReceiptContext,
): Receipt {
  return getReceipt(
    context.screens.filter(({ showId, stageId }) =>
      isEmergencyForStage(emergency, showId, stageId),
    ),
    ({ content }) => content.emergencies.some(({ id }) => id === emergency.id),
    context,
  );
}

/** The screens whose last report still contains one of `clearedEmergencyIds`. */
export function getUnclearedScreens(
  screens: PairedScreen[],
  clearedEmergencyIds: string[],
  isOnline: boolean,
): ScreenSummary[] {
  return screens
    .filter(({ report }) =>
      report?.content.emergencies.some(({ id }) =>
        clearedEmergencyIds.includes(id),
      ),
    )
    .map((screen) => summarizeScreen(screen, isOnline));
}
