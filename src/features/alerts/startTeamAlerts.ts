import { atom } from "jotai";

import { toastAtom } from "../../atoms/toastAtom";
import { urlRequestAtom } from "../../atoms/urlRequestAtom";
import type { NotificationContent } from "../../core/adapters/Notifications";
import type { CoreContext } from "../../core/CoreContext";
import { i18n } from "../../core/i18n";
import { runInBackground } from "../../core/logError";
import { sessionAtom } from "../../core/state/session";
import { emergenciesAtom, helpRequestsAtom } from "../../core/state/show";
import { getAlerts } from "./getAlerts";

const memberAlertsAtom = atom((get) => {
  const session = get(sessionAtom);
  const memberId = session.kind === "member" ? session.member.id : null;
  return {
    memberId,
    alerts: memberId
      ? getAlerts(memberId, get(helpRequestsAtom), get(emergenciesAtom))
      : [],
  };
});

function getToastMessage({ title, body }: NotificationContent): string {
  return `${title}\n${body}`;
}

/** Announces each help request and emergency once, whichever show is open, and withdraws it when it is handled. */
export function startTeamAlerts({
  adapters,
  store,
  createId,
}: CoreContext): void {
  const { haptics, notifications, pushService } = adapters;
  const announcedIds = new Set<string>();
  let previous = store.get(memberAlertsAtom);

  function showToast(alert: NotificationContent): void {
    store.set(toastAtom, {
      message: getToastMessage(alert),
      action: {
        label: i18n.t("actions.open"),
        onPress: () => store.set(urlRequestAtom, { url: alert.url }),
      },
    });
  }

  function announceAlert(memberId: string, alert: NotificationContent): void {
    haptics.trigger("alert");
    showToast(alert);
    runInBackground("Showing a notification", notifications.show(alert));
    if (pushService)
      runInBackground(
        "Sending a push notification",
        pushService.notify([memberId], alert),
      );
  }

  function withdrawAlert(alert: NotificationContent): void {
    if (store.get(toastAtom)?.message === getToastMessage(alert))
      store.set(toastAtom, null);
    runInBackground(
      "Withdrawing a notification",
      notifications.cancel(alert.id),
    );
  }

  pushService?.subscribe(showToast);
  store.sub(memberAlertsAtom, () => {
    const { memberId, alerts } = store.get(memberAlertsAtom);
    const isNewSession = memberId !== previous.memberId;
    const endedAlerts = previous.alerts.filter(
      ({ id }) => !alerts.some((alert) => alert.id === id),
    );
    previous = { memberId, alerts };

    endedAlerts.forEach(withdrawAlert);
    if (isNewSession) announcedIds.clear();
    if (memberId === null) return;
    if (isNewSession && pushService)
      runInBackground("Registering for push", pushService.register(createId()));
    for (const alert of alerts) {
      // What a session starts with came from storage, and was announced before the relaunch.
      if (!isNewSession && !announcedIds.has(alert.id))
        announceAlert(memberId, alert);
      announcedIds.add(alert.id);
    }
  });
}
