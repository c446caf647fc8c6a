import { useAtomValue } from "jotai";
import { type ComponentRef, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { layoutStyles } from "../../../components/layoutStyles";
import { NoShowState } from "../../../components/NoShowState";
import { PastShowScreensBanner } from "../../../components/PastShowScreensBanner";
import { TabScreen } from "../../../components/TabScreen";
import {
  emergenciesAtom,
  showAtom,
  stagesAtom,
} from "../../../core/state/show";
import { ActiveEmergencyCard } from "../components/ActiveEmergencyCard";
import { EmergencyFields } from "../components/EmergencyFields";
import { EmergencyHistory } from "../components/EmergencyHistory";
import { SendEmergencyButton } from "../components/SendEmergencyButton";
import { useEmergencyForm } from "../hooks/useEmergencyForm";

export function EmergencyScreen() {
  const { t } = useTranslation("emergency");
  const show = useAtomValue(showAtom);
  const stages = useAtomValue(stagesAtom);
  const emergencies = useAtomValue(emergenciesAtom);
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const fieldsOffsetRef = useRef(0);
  const form = useEmergencyForm(show?.id, stages, () =>
    scrollRef.current?.scrollTo({ y: 0 }),
  );

  function showErrors() {
    form.showErrors();
    scrollRef.current?.scrollTo({ y: fieldsOffsetRef.current });
  }

  return (
    <TabScreen
      title={t("title")}
      subtitle={show?.name}
      hasEmergencyBanner={false}
    >
      <PastShowScreensBanner />
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[layoutStyles.column, styles.content]}
      >
        {emergencies.map((emergency, index) => (
          <ActiveEmergencyCard
            key={emergency.id}
            emergency={emergency}
            index={index}
            isInOpenShow={emergency.showId === show?.id}
          />
        ))}
        {show ? (
          <View
            style={styles.form}
            onLayout={({ nativeEvent }) =>
              (fieldsOffsetRef.current = nativeEvent.layout.y)
            }
          >
            <EmergencyFields form={form} stages={stages} />
            <EmergencyHistory showId={show.id} />
          </View>
        ) : (
          <NoShowState message={t("noShow")} />
        )}
      </ScrollView>
      {show && (
        <View style={[layoutStyles.column, styles.footer]}>
          <SendEmergencyButton form={form} onInvalid={showErrors} />
        </View>
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingBottom: spacing.base },
  form: { gap: spacing.base, paddingTop: spacing.sm },
  footer: { paddingBottom: spacing.md, paddingTop: spacing.sm },
});
