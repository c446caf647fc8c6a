import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "../../../components/AppText";
import { layoutStyles } from "../../../components/layoutStyles";
import { ListRow } from "../../../components/ListRow";
import { Sheet } from "../../../components/Sheet";
import { TwoTapButton } from "../../../components/TwoTapButton";
import { stagesAtom } from "../../../core/state/show";
import { useSendAction } from "../../../hooks/useSendAction";
import type { StageSet } from "../../../models/protocol";
import { createSetDraft } from "../../../models/setDrafts";
import { isLive } from "../../../models/stageSets";
import { StageStateChip } from "../components/StageStateChip";

interface HoldButtonProps {
  command: "pause" | "resume";
  sets: StageSet[];
}

function HoldButton({ command, sets }: HoldButtonProps) {
  const { t } = useTranslation("run");
  const sendAction = useSendAction();
  const drafts = sets.map((set) => createSetDraft(set, command));
  return (
    <TwoTapButton
      variant={command === "pause" ? "neutral" : "primary"}
      icon={command === "pause" ? "pause" : "play"}
      label={t(`hold.${command}`)}
      effect={t(`hold.${command}Effect`, { count: sets.length })}
      isDisabled={sets.length === 0}
      targetKey={JSON.stringify(drafts)}
      onConfirm={() => drafts.forEach((draft) => sendAction(draft))}
      style={layoutStyles.fill}
    />
  );
}

/** Pauses or resumes every live set, with one action per stage. */
export function HoldShowScreen() {
  const { t } = useTranslation("run");
  const liveStages = useAtomValue(stagesAtom).flatMap((stage) =>
    stage.sets.filter(isLive).map((set) => ({ stage, set })),
  );
  const liveSets = liveStages.map(({ set }) => set);
  return (
    <Sheet
      title={t("hold.title")}
      subtitle={t("hold.subtitle")}
      footer={
        <View style={layoutStyles.buttonRow}>
          <HoldButton
            command="pause"
            sets={liveSets.filter(({ state }) => state !== "paused")}
          />
          <HoldButton
            command="resume"
            sets={liveSets.filter(({ state }) => state === "paused")}
          />
        </View>
      }
    >
      <View>
        {liveStages.length === 0 && (
          <AppText variant="bodyLarge" tone="muted">
            {t("hold.nothingLive")}
          </AppText>
        )}
        {liveStages.map(({ stage, set }) => (
          <ListRow
            key={stage.id}
            title={stage.name}
            description={set.artist}
            trailing={<StageStateChip stage={stage} set={set} />}
          />
        ))}
      </View>
    </Sheet>
  );
}
