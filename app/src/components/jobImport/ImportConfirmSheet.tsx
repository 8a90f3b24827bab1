import Calendar from 'lucide-react-native/icons/calendar';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';

import { useOfflineReason } from '../../hooks/useConnection';
import { useFormatters } from '../../hooks/useFormatters';
import { type JobFormValues, toJobSettings } from '../../services/jobs/jobFormValues';
import { Column, ConfirmSheet, InfoRow } from '../ui';

interface ImportConfirmSheetProps {
  /** Must be valid. */
  values: JobFormValues;
  jobCount: number;
  onConfirm: () => void;
  onClose: () => void;
}

export function ImportConfirmSheet({
  values,
  jobCount,
  onConfirm,
  onClose,
}: ImportConfirmSheetProps) {
  const { t } = useTranslation();
  const { formatMoney, formatWindow } = useFormatters();
  const offlineReason = useOfflineReason();
  const settings = toJobSettings(values);
  return (
    <ConfirmSheet
      title={t('jobImport.confirm.title', { count: jobCount })}
      message={t('jobImport.confirm.message')}
      confirm={{ label: t('jobImport.confirm.action'), onPress: onConfirm }}
      disabledReason={offlineReason}
      onClose={onClose}
    >
      <Column>
        <InfoRow
          icon={ClipboardList}
          title={values.company?.name ?? ''}
          subtitle={values.template?.form.name}
        />
        <InfoRow
          icon={Calendar}
          title={formatWindow(settings)}
          subtitle={t(`catalogue.jobType.${settings.type}`)}
        />
        <InfoRow
          icon={Wallet}
          title={t('jobImport.confirm.total', { total: formatMoney(settings.feeMinor * jobCount) })}
          subtitle={t('jobImport.confirm.perJob', { fee: formatMoney(settings.feeMinor) })}
        />
      </Column>
    </ConfirmSheet>
  );
}
