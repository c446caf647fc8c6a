import { MaterialDesignIcons } from "@react-native-vector-icons/material-design-icons/static";
import type { ComponentProps } from "react";

import { useAppTheme } from "../app/theme";

export type IconName = ComponentProps<typeof MaterialDesignIcons>["name"];

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the enclosing control carries the accessible label. */
export function Icon({ name, size = 24, color }: Props) {
  const { colors } = useAppTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors.onSurface}
    />
  );
}
