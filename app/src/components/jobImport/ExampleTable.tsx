import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { createStyleHook } from '../../contexts/ThemeContext';
import { Row, Text } from '../ui';

const EXAMPLE_COLUMNS = [
  { key: 'title', cells: ['Moda', 'Kızılay'] },
  { key: 'address', cells: ['Moda Cd. 42', 'İzmir Cd. 7'] },
  { key: 'lat', cells: ['40.9841', '39.9212'] },
  { key: 'lng', cells: ['29.0263', '32.8516'] },
] as const;

/** An illustration of a branch list. The text beside it names the same columns. */
export function ExampleTable() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row aria-hidden gap="none" align="stretch" style={styles.table}>
      {EXAMPLE_COLUMNS.map(({ key, cells }) => (
        <View key={key} style={styles.column}>
          {[t(`jobImport.columns.${key}`), ...cells].map((text, rowIndex) => (
            <Text
              key={text}
              variant="tabLabel"
              weight={rowIndex === 0 ? 'bold' : 'regular'}
              color={rowIndex === 0 ? 'primary' : 'textMuted'}
              numberOfLines={1}
              style={[styles.cell, rowIndex === 0 && styles.headerCell]}
            >
              {text}
            </Text>
          ))}
        </View>
      ))}
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  table: {
    gap: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.divider,
  },
  column: { flexGrow: 1, flexShrink: 1, gap: 1 },
  cell: { padding: SPACING.sm, backgroundColor: colors.surface },
  headerCell: { backgroundColor: colors.primaryTint },
}));
