import type { ImportPreview, InvalidImportRow, ValidImportRow } from '@orada/domain';
import Columns3 from 'lucide-react-native/icons/columns-3';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import type { BranchList } from '../../services/jobs/branchList';
import {
  Card,
  Column,
  DetailLine,
  Divider,
  Field,
  FilterChips,
  List,
  ListCardItem,
  PageIntro,
  SectionHeader,
  StatRow,
  SwitchRow,
} from '../ui';
import { ImportRow } from './ImportRow';

const GROUP_NAMES = ['invalid', 'doubtful', 'ready'] as const;
type GroupName = (typeof GROUP_NAMES)[number];
const GROUP_COLORS = { invalid: 'danger', doubtful: 'warning', ready: 'success' } as const;

function groupRows(
  preview: ImportPreview,
): Record<GroupName, (ValidImportRow | InvalidImportRow)[]> {
  return {
    invalid: preview.invalidRows,
    doubtful: preview.validRows.filter((row) => row.warning),
    ready: preview.validRows.filter((row) => !row.warning),
  };
}

interface ImportPreviewListProps {
  branchList: BranchList;
  notice: ReactNode;
  includesDoubtfulRows: boolean;
  onIncludeDoubtfulRows: (isIncluded: boolean) => void;
  onSelectSheet: (sheetName: string) => void;
}

/** Every row of the list, with those that need attention first. */
export function ImportPreviewList({
  branchList: { origin, fileName, preview },
  notice,
  includesDoubtfulRows,
  onIncludeDoubtfulRows,
  onSelectSheet,
}: ImportPreviewListProps) {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const groups = useMemo(() => groupRows(preview), [preview]);
  const items = useMemo(
    () =>
      GROUP_NAMES.flatMap((group) => groups[group].map((row, index) => ({ group, row, index }))),
    [groups],
  );

  const summary = (
    <Column gap="md">
      <PageIntro title={t('jobImport.preview.title')} />
      {notice}
      {preview.sheetNames.length > 1 && (
        <Field label={t('jobImport.preview.sheet')}>
          <FilterChips
            options={preview.sheetNames.map((name) => ({ value: name, label: name }))}
            value={preview.sheetName ?? ''}
            onChange={onSelectSheet}
          />
        </Field>
      )}
      <Card>
        <StatRow
          stats={[...GROUP_NAMES].reverse().map((group) => ({
            label: t(`jobImport.preview.groups.${group}`),
            value: formatCount(groups[group].length),
            color: groups[group].length > 0 ? GROUP_COLORS[group] : 'text',
          }))}
        />
        <Divider />
        <Column gap="xs">
          <DetailLine icon={FileSpreadsheet}>
            {origin === 'file' ? fileName : t(`jobImport.preview.origins.${origin}`)}
          </DetailLine>
          {preview.ignoredHeaders.length > 0 && (
            <DetailLine icon={Columns3}>
              {t('jobImport.preview.ignoredColumns', { names: preview.ignoredHeaders.join(', ') })}
            </DetailLine>
          )}
        </Column>
      </Card>
    </Column>
  );

  function renderGroupHeader(group: GroupName) {
    return (
      <Column style={styles.groupHeader}>
        <SectionHeader
          title={t(`jobImport.preview.groups.${group}`)}
          count={groups[group].length}
        />
        {group === 'doubtful' && (
          <SwitchRow
            label={t('jobImport.preview.includeDoubtful')}
            value={includesDoubtfulRows}
            onChange={onIncludeDoubtfulRows}
          />
        )}
      </Column>
    );
  }

  return (
    <List
      data={items}
      keyExtractor={({ row }) => String(row.rowNumber)}
      ItemSeparatorComponent={null}
      ListHeaderComponent={summary}
      renderItem={({ item: { group, row, index } }) => (
        <>
          {index === 0 && renderGroupHeader(group)}
          <ListCardItem isFirst={index === 0} isLast={index === groups[group].length - 1}>
            <ImportRow row={row} />
          </ListCardItem>
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  groupHeader: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});
