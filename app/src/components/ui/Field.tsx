import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { PropsWithChildren } from 'react';

import { RADIUS, SIZES, SPACING } from '../../constants/theme';
import { createStyleHook } from '../../contexts/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { CaptionIcon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
}

/** The label above a control, and the hint or error below it. */
export function Field({
  label,
  isLabelHidden = false,
  hint,
  error,
  children,
}: PropsWithChildren<FieldProps>) {
  useAnnouncement(error);
  return (
    <Column gap="sm">
      {!isLabelHidden && (
        <Text variant="caption" weight="medium">
          {label}
        </Text>
      )}
      {children}
      {error || hint ? (
        <Row gap="xs" align="flex-start">
          {error ? <CaptionIcon icon={CircleAlert} color="danger" /> : null}
          <Text variant="caption" color={error ? 'danger' : 'textMuted'} fill>
            {error || hint}
          </Text>
        </Row>
      ) : null}
    </Column>
  );
}

/** The outline that text fields, select fields and choices share. */
export const useControlStyles = createStyleHook((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  // A shadow thickens the border without moving the content.
  active: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  selected: { backgroundColor: colors.primaryTint },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  disabled: { borderColor: colors.divider, backgroundColor: colors.surfaceMuted },
  label: { paddingVertical: SPACING.sm },
}));
