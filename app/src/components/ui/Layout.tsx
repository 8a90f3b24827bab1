import { type FlexStyle, View, type ViewProps } from 'react-native';

import { SPACING, type SpacingName } from '../../constants/theme';
import { useColors } from '../../contexts/ThemeContext';

interface LayoutProps extends ViewProps {
  gap?: SpacingName;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  fill?: boolean;
}

export function Column({ gap = 'none', align, justify, fill, style, ...props }: LayoutProps) {
  return (
    <View
      style={[
        { gap: SPACING[gap], alignItems: align, justifyContent: justify },
        fill && { flex: 1 },
        style,
      ]}
      {...props}
    />
  );
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap = false,
  style,
  ...props
}: LayoutProps & { wrap?: boolean }) {
  return (
    <Column
      gap={gap}
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
      {...props}
    />
  );
}

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useColors().divider }} />;
}
