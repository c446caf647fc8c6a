import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ListRow } from "../../../components/ListRow";
import { Sheet } from "../../../components/Sheet";
import { ShowMenuLinks } from "../../../components/ShowMenuLinks";
import type { RootScreenProps } from "../../../navigation/types";

export function OrderMenuScreen({
  navigation,
  route,
}: RootScreenProps<"OrderMenu">) {
  const { t } = useTranslation("runningOrder");
  const { showId, stageId } = route.params;
  return (
    <Sheet title={t("title")}>
      <View>
        <ListRow
          icon="clock-fast"
          title={t("shift.title")}
          description={t("shift.description")}
          onPress={() => navigation.replace("ShiftTimes", { showId, stageId })}
        />
        <ShowMenuLinks showId={showId} />
      </View>
    </Sheet>
  );
}
