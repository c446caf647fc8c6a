import type { NotificationContent } from "../../core/adapters/Notifications";
import { i18n } from "../../core/i18n";
import type { Emergency, HelpRequest } from "../../models/protocol";

/** What a member should have been told about: open help requests, and others' active emergencies. */
export function getAlerts(
  memberId: string,
  helpRequests: HelpRequest[],
  emergencies: Emergency[],
): NotificationContent[] {
  const helpAlerts = helpRequests
    .filter(({ state }) => state === "open")
    .map(
      ({ id, stageName, screenName, artist, reason }): NotificationContent => ({
        id: `help-${id}`,
        kind: "help",
        title: i18n.t("help:alertTitle", { stageName }),
        body: i18n.t("help:alertBody", {
          reason,
          origin: artist ?? screenName,
        }),
        url: "setcall://help",
      }),
    );
  const emergencyAlerts = emergencies
    .filter(({ raisedBy }) => raisedBy !== memberId)
    .map(({ id, stageName, text, raisedByName }): NotificationContent => ({
      id: `emergency-${id}`,
      kind: "emergency",
      title: i18n.t("emergency:alertTitle", {
        target: stageName ?? i18n.t("emergency:allStages"),
      }),
      body: `${text} · ${raisedByName}`,
      url: "setcall://emergency",
    }));
  // The last toast is the one that stays, so emergencies go last.
  return [...helpAlerts, ...emergencyAlerts];
}
