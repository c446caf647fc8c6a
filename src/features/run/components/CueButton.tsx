import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";

import { Button } from "../../../components/Button";

interface Props {
  stageId: string;
  style?: StyleProp<ViewStyle>;
}

export function CueButton({ stageId, style }: Props) {
  const { t } = useTranslation("run");
  const navigation = useNavigation();
  return (
    <Button
      variant="tonal"
      icon="message-text-outline"
      label={t("control.cue")}
      onPress={() => navigation.navigate("CueSheet", { stageId })}
      style={style}
    />
  );
}
