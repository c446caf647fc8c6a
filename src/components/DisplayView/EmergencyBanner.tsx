import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useAppTheme } from "../../app/theme";
import type { Emergency } from "../../models/protocol";
import { Icon } from "../Icon";
import type { DisplayLayout } from "./displayLayout";
import { DisplayText } from "./DisplayText";
import { FittedText } from "./FittedText";
import { usePage } from "./usePage";

const MAX_VISIBLE_EMERGENCY_COUNT = 3;

interface Props {
  emergencies: Emergency[];
  layout: DisplayLayout;
  /** Excludes the display's top padding, which the banner also covers. */
  height: number;
}

export function EmergencyBanner({ emergencies, layout, height }: Props) {
  const { t } = useTranslation("display");
  const { colors } = useAppTheme();
  const { unit, padding, body } = layout;
  // The newest stays while the older ones page, so it is visible as soon as it is reported.
  const newestFirst = [...emergencies].reverse();
  const page = usePage(newestFirst.slice(1), MAX_VISIBLE_EMERGENCY_COUNT - 1);
  const rows = [...newestFirst.slice(0, 1), ...page.items];
  const headingHeight = unit * 10;
  const rowHeight = (height - headingHeight - unit * 2) / rows.length;
  const headingText = { fontSize: unit * 6.5, color: colors.onEmergency };
  return (
    <View
      role="alert"
      style={{
        backgroundColor: colors.emergency,
        height: height + padding.top,
        marginHorizontal: -padding.left,
        marginTop: -padding.top,
        paddingHorizontal: padding.left,
        paddingTop: padding.top,
      }}
    >
      <View style={[styles.heading, { gap: unit * 2, height: headingHeight }]}>
        <Icon name="alert-octagon" size={unit * 8} color={colors.onEmergency} />
        <DisplayText {...headingText} isOverline weight="bold">
          {t("emergency", { count: emergencies.length })}
        </DisplayText>
        {page.pageCount > 1 && (
          <DisplayText {...headingText} style={styles.pageNumber}>
            {page.pageIndex + 1}/{page.pageCount}
          </DisplayText>
        )}
      </View>
      {rows.map(({ id, text }, index) => (
        <View
          key={id}
          style={[
            styles.row,
            { borderColor: colors.emergencyDeep, height: rowHeight },
            index > 0 && { borderTopWidth: unit * 0.6 },
          ]}
        >
          <FittedText
            text={text}
            weight="bold"
            width={body.width}
            height={rowHeight - unit * 2}
            maxFontSize={unit * 24}
            color={colors.onEmergency}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: "center", flexDirection: "row" },
  pageNumber: { marginStart: "auto" },
  row: { justifyContent: "center" },
});
