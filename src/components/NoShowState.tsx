import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { EmptyState } from "./EmptyState";

interface Props {
  /** What opening a show lets the operator do on this tab. */
  message: string;
}

export function NoShowState({ message }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="calendar-search"
      title={t("noShow.title")}
      message={message}
      action={{
        label: t("noShow.action"),
        onPress: () => navigation.navigate("MemberTabs", { screen: "Shows" }),
      }}
    />
  );
}
