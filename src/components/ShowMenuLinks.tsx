import { StackActions, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListRow } from "./ListRow";

const LINKS = [
  { routeName: "ImportOrder", icon: "file-table-outline" },
  { routeName: "Activity", icon: "history" },
  { routeName: "Report", icon: "chart-timeline" },
] as const;

interface Props {
  showId: string;
}

/** The rows of a menu sheet that open a show's import, activity and report in its place. */
export function ShowMenuLinks({ showId }: Props) {
  const { t } = useTranslation("report");
  const navigation = useNavigation();
  return LINKS.map(({ routeName, icon }) => (
    <ListRow
      key={routeName}
      icon={icon}
      title={t(`menu.${routeName}.title`)}
      description={t(`menu.${routeName}.description`)}
      onPress={() =>
        navigation.dispatch(StackActions.replace(routeName, { showId }))
      }
    />
  ));
}
