import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useAppTheme } from "../../../app/theme";
import { DisplayText } from "../../../components/DisplayView/DisplayText";
import { Icon } from "../../../components/Icon";
import { isLinkLostAtom } from "../displayAtoms";

interface Props {
  fontSize: number;
  /** Stacks the icon over the text, for a narrow footer. */
  isStacked: boolean;
}

/** Tells the crew, without alarming the artist, that the screen is counting alone. */
export function LinkLostMark({ fontSize, isStacked }: Props) {
  const { t } = useTranslation("display");
  const color = useAppTheme().colors.onSurfaceVariant;
  if (!useAtomValue(isLinkLostAtom)) return null;
  return (
    <View
      role="status"
      style={[
        styles.mark,
        !isStacked && [styles.row, { gap: fontSize * 0.35 }],
        { marginEnd: fontSize * (isStacked ? 0.6 : 1.2) },
      ]}
    >
      <Icon name="cloud-off-outline" size={fontSize * 1.15} color={color} />
      <DisplayText
        weight="medium"
        fontSize={fontSize * (isStacked ? 0.8 : 1)}
        color={color}
      >
        {t("linkLost")}
      </DisplayText>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: "center" },
  row: { flexDirection: "row" },
});
