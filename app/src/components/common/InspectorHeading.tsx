import type { Inspector } from '@orada/domain';
import { StyleSheet } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Avatar, Column, Row, Text } from '../ui';
import { InspectorStatusBadge } from './InspectorStatusBadge';

interface InspectorHeadingProps {
  inspector: Inspector;
  subtitle: string;
}

/** The avatar, name and status. The badge moves below a name that needs the width. */
export function InspectorHeading({ inspector, subtitle }: InspectorHeadingProps) {
  const isLargeText = useIsLargeText();
  return (
    <Row gap="md">
      {!isLargeText && <Avatar name={inspector.fullName} size="large" />}
      <Row fill wrap justify="space-between" lineGap="xs">
        <Column style={styles.texts}>
          <Text role="heading" variant="cardTitle">
            {inspector.fullName}
          </Text>
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        </Column>
        <InspectorStatusBadge status={inspector.status} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  texts: { maxWidth: '100%' },
});
