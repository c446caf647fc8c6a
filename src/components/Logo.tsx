import { View } from "react-native";
import Svg, { Circle, Path, Rect } from "react-native-svg";

import { darkTheme } from "../app/theme";

interface Props {
  size?: number;
}

/** The app icon. Its colors are the same in every theme. */
export function Logo({ size = 88 }: Props) {
  const { colors } = darkTheme;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 88 88">
        <Rect width={88} height={88} rx={22} fill={colors.primaryContainer} />
        <Circle
          cx={44}
          cy={44}
          r={25}
          fill="none"
          stroke={colors.background}
          strokeOpacity={0.45}
          strokeWidth={9}
        />
        <Path
          d="M44 19a25 25 0 1 1-25 25"
          fill="none"
          stroke={colors.primary}
          strokeLinecap="round"
          strokeWidth={9}
        />
        <Circle cx={44} cy={44} r={8} fill={colors.running} />
      </Svg>
    </View>
  );
}
