import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { Notice } from "../../../components/Notice";
import { showAtom } from "../../../core/state/show";
import type { Emergency } from "../../../models/protocol";
import { ActiveEmergencyCard } from "./ActiveEmergencyCard";

interface Props {
  emergencies: Emergency[];
  unclearedScreenNames: string | null;
}

/** Newest first, as on the screens, so that the receipt of the one just sent is in view. */
export function ActiveEmergencies({
  emergencies,
  unclearedScreenNames,
}: Props) {
  const { t } = useTranslation("emergency");
  const show = useAtomValue(showAtom);
  return (
    <>
      {[...emergencies].reverse().map((emergency, index) => (
        <ActiveEmergencyCard
          key={emergency.id}
          emergency={emergency}
          index={index}
          isInOpenShow={emergency.showId === show?.id}
        />
      ))}
      {unclearedScreenNames !== null && (
        <Notice
          title={t("uncleared.title")}
          message={t("uncleared.message", { names: unclearedScreenNames })}
        />
      )}
    </>
  );
}
