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
        {
          rowGap: SPACING[gap],
          columnGap: SPACING[gap],
          alignItems: align,
          justifyContent: justify,
        },
        fill && { flex: 1 },
        style,
      ]}
      {...props}
    />
  );
}

interface RowProps extends LayoutProps {
  wrap?: boolean;
  /** The gap between wrapped lines. Defaults to `gap`. */
  lineGap?: SpacingName;
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap = false,
  lineGap = gap,
  style,
  ...props
}: RowProps) {
  return (
    <Column
      gap={gap}
      align={align}
      style={[
        { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap', rowGap: SPACING[lineGap] },
        style,
      ]}
      {...props}
    />
  );
}

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useColors().divider }} />;
}
