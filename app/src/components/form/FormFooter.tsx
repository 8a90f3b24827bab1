import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Button, type ButtonProps, Icon, IconButton, Pressable, Row, Text } from '../ui';

interface FormFooterProps {
  primary: ButtonProps;
  /** Absent in the first section. */
  onBack?: () => void;
  /** The errors that the open section shows. */
  issueCount: number;
  onShowIssue: () => void;
}

/** It stays one row with large text, because a form also has to leave room for the keyboard. */
export function FormFooter({ primary, onBack, issueCount, onShowIssue }: FormFooterProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const backLabel = t('common.back');
  return (
    <>
      {issueCount > 0 && (
        <Pressable onPress={onShowIssue} style={styles.issues}>
          <Icon icon={CircleAlert} color="danger" size={18} />
          <Text variant="caption" weight="medium" color="danger" maxFontSizeMultiplier={1.2} fill>
            {t('form.section.issues', { count: issueCount })}
          </Text>
          <Text variant="caption" weight="bold" color="primary" maxFontSizeMultiplier={1.2}>
            {t('form.section.showIssue')}
          </Text>
        </Pressable>
      )}
      <Row gap="md" align="stretch">
        {onBack &&
          (isLargeText ? (
            <IconButton icon={ChevronLeft} color="primary" label={backLabel} onPress={onBack} />
          ) : (
            <Button variant="secondary" label={backLabel} onPress={onBack} />
          ))}
        <Button style={styles.primary} {...primary} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  issues: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
    marginTop: -SPACING.md,
    marginBottom: -SPACING.sm,
  },
  primary: { flex: 1 },
});
