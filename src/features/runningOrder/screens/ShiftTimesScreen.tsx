import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "../../../components/AppText";
import { ChoiceChips } from "../../../components/ChoiceChips";
import { ListRow } from "../../../components/ListRow";
import { SectionLabel } from "../../../components/SectionLabel";
import { Sheet } from "../../../components/Sheet";
import { TwoTapButton } from "../../../components/TwoTapButton";
import { stagesAtom } from "../../../core/state/show";
import { useSendAction } from "../../../hooks/useSendAction";
import { useTimeFormatter } from "../../../hooks/useTimeFormatter";
import { MINUTE_MS, parseInstant } from "../../../models/instant";
import { createShiftDraft } from "../../../models/orderDrafts";
import { findNextSet, isPending } from "../../../models/stageSets";
import { parseMinutes } from "../../../models/wholeNumber";
import type { RootScreenProps } from "../../../navigation/types";
import { MinutesField } from "../components/MinutesField";
import { getOrderSignature } from "../services/orderDraft";

const MAX_SHIFT_MINUTES = 600;
const DIRECTIONS = ["later", "earlier"] as const;

export function ShiftTimesScreen({
  navigation,
  route,
}: RootScreenProps<"ShiftTimes">) {
  const { t } = useTranslation("runningOrder");
  const { showId, stageId } = route.params;
  const stages = useAtomValue(stagesAtom);
  const sendAction = useSendAction();
  const formatTime = useTimeFormatter();
  // Null selects every stage.
  const [scopeId, setScopeId] = useState<string | null>(stageId);
  const [direction, setDirection] =
    useState<(typeof DIRECTIONS)[number]>("later");
  const [minutesText, setMinutesText] = useState("10");

  const minutes = parseMinutes(minutesText, MAX_SHIFT_MINUTES) ?? 0;
  const isValid = minutes > 0;
  const signedMinutes = direction === "later" ? minutes : -minutes;
  const targets = stages.flatMap((stage) => {
    const nextSet = findNextSet(stage.sets);
    return nextSet && (scopeId ?? stage.id) === stage.id
      ? [{ stage, nextSet }]
      : [];
  });
  const pendingSets = targets.flatMap(({ stage }) =>
    stage.sets.filter(isPending),
  );

  function shiftSets() {
    navigation.goBack();
    for (const { stage } of targets) {
      sendAction(createShiftDraft(showId, stage, signedMinutes));
    }
  }

  return (
    <Sheet
      title={t("shift.title")}
      subtitle={t("shift.description")}
      footer={
        <TwoTapButton
          variant="primary"
          label={t("shift.submit", { count: pendingSets.length })}
          effect={t(`shift.effect.${direction}`, { count: minutes })}
          targetKey={`${signedMinutes}:${getOrderSignature(pendingSets)}`}
          isDisabled={!isValid || targets.length === 0}
          onConfirm={shiftSets}
        />
      }
    >
      {stages.length > 1 && (
        <View>
          <SectionLabel>{t("shift.scope")}</SectionLabel>
          <ChoiceChips
            isScrollable
            label={t("shift.scope")}
            options={[
              { value: null, label: t("shift.allStages") },
              ...stages.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            value={scopeId}
            onChange={setScopeId}
          />
        </View>
      )}
      <View>
        <SectionLabel>{t("shift.direction")}</SectionLabel>
        <ChoiceChips
          label={t("shift.direction")}
          options={DIRECTIONS.map((value) => ({
            value,
            label: t(`shift.${value}`),
          }))}
          value={direction}
          onChange={setDirection}
        />
      </View>
      <MinutesField
        label={t("shift.minutes")}
        value={minutesText}
        onChange={setMinutesText}
        error={isValid ? null : t("shift.range", { max: MAX_SHIFT_MINUTES })}
        presets={[5, 10, 15, 30]}
      />
      <View>
        {targets.length === 0 && (
          <AppText tone="muted">{t("shift.nothingPending")}</AppText>
        )}
        {targets.map(({ stage, nextSet }) => (
          <ListRow
            key={stage.id}
            title={nextSet.artist}
            description={t("shift.nextOnStage", { stageName: stage.name })}
            trailing={
              isValid && (
                <AppText variant="titleMedium" tone="primary">
                  {t("shift.preview", {
                    from: formatTime(nextSet.plannedStart),
                    to: formatTime(
                      parseInstant(nextSet.plannedStart) +
                        signedMinutes * MINUTE_MS,
                    ),
                  })}
                </AppText>
              )
            }
          />
        ))}
      </View>
    </Sheet>
  );
}
