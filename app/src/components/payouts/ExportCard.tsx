import type { PayoutExport } from '@orada/domain';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOfflineReason } from '../../hooks/useConnection';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsSharingPayoutExport, useSharePayoutExport } from '../../hooks/usePayouts';
import { Button, IconButton, InfoRow, ListCard, PickerSheet, Row, showToast } from '../ui';
import { UndoExportSheet } from './UndoExportSheet';

interface ExportCardProps {
  payoutExport: PayoutExport;
  /** The exports that the user can switch between, including this one. */
  allExports: PayoutExport[];
  onSelect: (exportId: string) => void;
  onUndone: () => void;
}

export function ExportCard({ payoutExport, allExports, onSelect, onUndone }: ExportCardProps) {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const offlineReason = useOfflineReason();
  const share = useSharePayoutExport();
  const isSharing = useIsSharingPayoutExport();
  const [openSheet, setOpenSheet] = useState<'picker' | 'undo' | null>(null);

  function formatSummary({ createdAt, earningCount, totalMinor }: PayoutExport): string {
    const jobCountText = t('payouts.jobCount', { count: earningCount });
    return [formatDateTime(createdAt), jobCountText, formatMoney(totalMinor)].join(' · ');
  }

  return (
    <>
      <ListCard>
        <InfoRow
          icon={FileSpreadsheet}
          title={payoutExport.reference}
          subtitle={formatSummary(payoutExport)}
          trailing={
            allExports.length > 1 && (
              <IconButton
                icon={ChevronsUpDown}
                label={t('payouts.export.choose')}
                onPress={() => setOpenSheet('picker')}
              />
            )
          }
        />
        <Row wrap lineGap="none" justify="space-between">
          <Button
            variant="link"
            icon={Download}
            label={t('payouts.export.download')}
            isLoading={isSharing}
            isDisabled={offlineReason !== null || payoutExport.undoneAt !== null}
            onPress={() =>
              share.mutate(payoutExport.id, {
                onError: (error) => showToast({ tone: 'danger', message: getErrorMessage(error) }),
              })
            }
          />
          {payoutExport.unpaidCount > 0 && (
            <Button
              variant="dangerLink"
              label={t('payouts.undoExport.action')}
              onPress={() => setOpenSheet('undo')}
            />
          )}
        </Row>
      </ListCard>
      {openSheet === 'picker' && (
        <PickerSheet
          title={t('payouts.export.choose')}
          options={allExports.map((option) => ({
            value: option.id,
            label: option.reference,
            description: formatSummary(option),
          }))}
          value={payoutExport.id}
          onSelect={onSelect}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'undo' && (
        <UndoExportSheet
          exportId={payoutExport.id}
          onDone={onUndone}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
