import { useTranslation } from 'react-i18next';

import { useUndoPayoutExport } from '../../hooks/usePayouts';
import { ReasonSheet } from '../common/ReasonSheet';
import { showToast } from '../ui';

interface UndoExportSheetProps {
  exportId: string;
  onDone: () => void;
  onClose: () => void;
}

export function UndoExportSheet({ exportId, onDone, onClose }: UndoExportSheetProps) {
  const { t } = useTranslation();
  const mutation = useUndoPayoutExport(exportId);
  return (
    <ReasonSheet
      title={t('payouts.undoExport.title')}
      message={t('payouts.undoExport.message')}
      fieldLabel={t('payouts.reasonLabel')}
      fieldHint={t('payouts.reasonHint')}
      confirmLabel={t('common.undo')}
      isDestructive
      mutation={mutation}
      onConfirm={(reason) =>
        mutation.mutate(reason, {
          onSuccess: () => {
            showToast({ message: t('payouts.undoExport.done') });
            onDone();
          },
        })
      }
      onClose={onClose}
    />
  );
}
