import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { AppText } from "../../../components/AppText";
import { Sheet } from "../../../components/Sheet";
import { showAtom, stagesAtom } from "../../../core/state/show";
import type { RootScreenProps } from "../../../navigation/types";
import { SetForm } from "../components/SetForm";

export function SetFormScreen({ route }: RootScreenProps<"SetForm">) {
  const { t } = useTranslation("runningOrder");
  const { stageId, setId } = route.params;
  const show = useAtomValue(showAtom);
  const stages = useAtomValue(stagesAtom);
  // Another operator may move the set to a different stage while the form is open.
  const set = stages.flatMap(({ sets }) => sets).find(({ id }) => id === setId);
  const stage = stages.find(({ id }) => id === (set?.stageId ?? stageId));

  return show && stage ? (
    <SetForm show={show} stage={stage} set={set} />
  ) : (
    <Sheet title={t("title")}>
      <AppText variant="bodyLarge">{t("form.stageRemoved")}</AppText>
    </Sheet>
  );
}
