import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

/** Pinned headers grow less than content, so that large text leaves room to scroll. */
const MAX_HEADER_FONT_SCALE = 1.3;

interface ScreenHeaderProps {
  title?: string;
  /** Shows a back arrow. */
  onBack?: () => void;
  /** Shows a cross. */
  onClose?: () => void;
  trailing?: ReactNode;
}

/** The bar at the top of a detail or form screen. */
export function ScreenHeader({ title, onBack, onClose, trailing }: ScreenHeaderProps) {
  const { t } = useTranslation();
  return (
    <Row style={styles.screenHeader}>
      <Row fill gap="none" style={(onBack ?? onClose) && styles.leading}>
        {onBack && <IconButton icon={ChevronLeft} label={t('common.goBack')} onPress={onBack} />}
        {onClose && <IconButton icon={X} label={t('common.close')} onPress={onClose} />}
        {title ? (
          <Text
            role="heading"
            variant="cardTitle"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            fill
          >
            {title}
          </Text>
        ) : null}
      </Row>
      {trailing}
    </Row>
  );
}

interface StepHeaderProps extends Omit<ScreenHeaderProps, 'trailing'> {
  stepIndex: number;
  stepCount: number;
}

/** A `ScreenHeader` with the progress of a form that has several steps. */
export function StepHeader({ stepIndex, stepCount, ...props }: StepHeaderProps) {
  const { t } = useTranslation();
  const label = t('common.step', { step: stepIndex + 1, total: stepCount });
  const fractions = Array.from({ length: stepCount }, (_, index) => (index <= stepIndex ? 1 : 0));
  return (
    <Column style={styles.stepHeader}>
      <ScreenHeader
        trailing={
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
            {label}
          </Text>
        }
        {...props}
      />
      <ProgressBar label={label} fractions={fractions} />
    </Column>
  );
}

interface PageHeaderProps {
  title: string;
  subtitle?: string;
  subtitleIcon?: LucideIcon;
  trailing?: ReactNode;
}

/** The large title of a tab. */
export function PageHeader({ title, subtitle, subtitleIcon, trailing }: PageHeaderProps) {
  return (
    <Column style={styles.pageHeader}>
      <Row wrap justify="space-between">
        <Text role="heading" variant="pageTitle">
          {title}
        </Text>
        {trailing}
      </Row>
      {subtitle ? (
        <Row>
          {subtitleIcon && <Icon icon={subtitleIcon} color="textMuted" size={16} />}
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
            {subtitle}
          </Text>
        </Row>
      ) : null}
    </Column>
  );
}

/** The title and the explanation at the top of a form step. */
export function PageIntro({ title, message }: { title: string; message?: ReactNode }) {
  return (
    <Column gap="xs" style={styles.pageIntro}>
      <Text role="heading" variant="pageTitle">
        {title}
      </Text>
      {message ? <Text color="textMuted">{message}</Text> : null}
    </Column>
  );
}

export function SectionHeader({ title, count }: { title: string; count?: number }) {
  return (
    <Row style={styles.sectionHeader}>
      <Text role="heading" weight="bold">
        {title}
      </Text>
      {count !== undefined && <Text color="textMuted">{count}</Text>}
    </Row>
  );
}

const styles = StyleSheet.create({
  screenHeader: { minHeight: SIZES.control },
  leading: { marginLeft: -SPACING.md },
  stepHeader: { paddingBottom: SPACING.xs },
  pageHeader: { paddingTop: SPACING.md },
  pageIntro: { paddingBottom: SPACING.xs },
  sectionHeader: { paddingTop: SPACING.xs },
});
