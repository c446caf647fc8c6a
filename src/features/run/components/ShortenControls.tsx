import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { layoutStyles } from "../../../components/layoutStyles";
import { SectionLabel } from "../../../components/SectionLabel";
import { TwoTapButton } from "../../../components/TwoTapButton";
import { useAppServices } from "../../../hooks/useAppServices";
import { useClockValue } from "../../../hooks/useClockValue";
import { useSendAction } from "../../../hooks/useSendAction";
import { useTimeFormatter } from "../../../hooks/useTimeFormatter";
import type { StageSet } from "../../../models/protocol";
import { getPlannedEndMs } from "../../../models/schedule";
import { createSetDraft } from "../../../models/setDrafts";
import { getEndOnTimeFields, getShortenFields } from "../services/setCommands";
import { SetCommandButton } from "./SetCommandButton";

const SHORTEN_MINUTES = [1, 5];

interface Props {
  set: StageSet;
}

export function ShortenControls({ set }: Props) {
  const { t } = useTranslation("run");
  const { clock } = useAppServices();
  const formatTime = useTimeFormatter();
  const sendAction = useSendAction();
  const canEndOnTime = useClockValue(
    (nowMs) => getEndOnTimeFields(set, nowMs) !== null,
  );

  // Computed at the second tap, because a paused set falls further behind each second.
  function endOnTime() {
    const fields = getEndOnTimeFields(set, clock.getNowMs());
    if (fields) sendAction(createSetDraft(set, "edit", fields));
  }

  return (
    <View style={styles.section}>
      <SectionLabel role="heading">{t("adjust.shortenLabel")}</SectionLabel>
      <View style={layoutStyles.buttonRow}>
        {SHORTEN_MINUTES.map((minutes) => {
          const fields = getShortenFields(set, minutes * 60);
          return (
            <SetCommandButton
              key={minutes}
              set={set}
              command="edit"
              fields={fields ?? {}}
              isDisabled={fields === null}
              label={`−${minutes}`}
              accessibilityLabel={t("adjust.shorten", { count: minutes })}
              effect={t("adjust.shortenEffect", { minutes })}
              style={layoutStyles.fill}
            />
          );
        })}
        <TwoTapButton
          icon="flag-checkered"
          label={t("adjust.endOnTime")}
          effect={t("adjust.endOnTimeEffect", {
            time: formatTime(getPlannedEndMs(set)),
          })}
          isDisabled={!canEndOnTime}
          targetKey={set.version}
          onConfirm={endOnTime}
          style={styles.wide}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  wide: { flex: 2 },
});
