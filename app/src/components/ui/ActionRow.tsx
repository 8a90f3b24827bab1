import { StyleSheet } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Button, type ButtonProps } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface ActionRowProps {
  primary: ButtonProps;
  secondary?: ButtonProps;
  /** Shown above the buttons. Use it for the reason why one is disabled. */
  note?: string | null;
}

/** The buttons of a footer or a sheet. With large text they wrap onto their own lines. */
export function ActionRow({ primary, secondary, note }: ActionRowProps) {
  const isLargeText = useIsLargeText();
  return (
    <Column gap="sm">
      {note ? (
        <Text variant="caption" color="textMuted" align="center" maxFontSizeMultiplier={1.3}>
          {note}
        </Text>
      ) : null}
      <Row gap="md" align="stretch" wrap={isLargeText}>
        {secondary && (
          <Button variant="secondary" style={isLargeText && styles.wrapping} {...secondary} />
        )}
        <Button style={isLargeText ? styles.wrapping : styles.primary} {...primary} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  primary: { flex: 1 },
  wrapping: { flexGrow: 1 },
});
