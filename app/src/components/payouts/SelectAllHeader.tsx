import type { Earning } from '@orada/domain';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import type { EarningSelection } from '../../store/earningSelection';
import { Button, Row, showToast, Text } from '../ui';

interface SelectAllHeaderProps {
  title: string;
  /** Replaces "Select all" for screen readers. */
  actionLabel?: string;
  selection: EarningSelection;
  /** Reads every earning under the header, including those of pages that are not loaded. */
  fetchEarnings: () => Promise<Earning[]>;
}

export function SelectAllHeader({
  title,
  actionLabel,
  selection,
  fetchEarnings,
}: SelectAllHeaderProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { mutate: loadEarnings, isPending } = useMutation({ mutationFn: fetchEarnings });
  return (
    <Row wrap lineGap="none" justify="space-between">
      <Text role="heading" weight="bold">
        {title}
      </Text>
      <Button
        variant="link"
        label={t('payouts.selectAll')}
        accessibilityLabel={actionLabel}
        isLoading={isPending}
        onPress={() =>
          loadEarnings(undefined, {
            onSuccess: selection.selectEarnings,
            onError: (error) => showToast({ tone: 'danger', message: getErrorMessage(error) }),
          })
        }
      />
    </Row>
  );
}
