import type { Company } from '@orada/domain';
import Building from 'lucide-react-native/icons/building';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CATEGORY_ICONS } from '../../constants/categoryIcons';
import { SPACING } from '../../constants/theme';
import { useCompanies } from '../../hooks/useCompanies';
import { useSearchText } from '../../hooks/useSearchText';
import { ConnectionBanner } from '../common/ConnectionBanner';
import { NoMatchesMessage } from '../common/NoMatchesMessage';
import { PagedList } from '../common/PagedList';
import { ChoiceRow, Column, InfoRow, ListCardItem, SearchField, StateMessage } from '../ui';

interface CompanyListProps {
  /** Makes the rows radio buttons. Null selects none. */
  selectedId?: string | null;
  onSelect: (company: Company) => void;
}

/** A search field above the paginated companies. */
export function CompanyList({ selectedId, onSelect }: CompanyListProps) {
  const { t } = useTranslation();
  const { typedText, setTypedText, searchText } = useSearchText();
  const query = useCompanies(searchText);
  const companies = query.data ?? [];
  const isPicker = selectedId !== undefined;

  function renderCompany(company: Company, index: number) {
    const categoryLabel = t(`catalogue.category.${company.category}`);
    return isPicker ? (
      <ChoiceRow
        role="radio"
        label={company.name}
        description={categoryLabel}
        isSelected={company.id === selectedId}
        onPress={() => onSelect(company)}
      />
    ) : (
      <ListCardItem isFirst={index === 0} isLast={index === companies.length - 1}>
        <InfoRow
          icon={CATEGORY_ICONS[company.category]}
          title={company.name}
          subtitle={categoryLabel}
          onPress={() => onSelect(company)}
        />
      </ListCardItem>
    );
  }

  return (
    <>
      <Column gap="sm" style={styles.search}>
        <SearchField label={t('companies.search')} value={typedText} onChangeText={setTypedText} />
        <ConnectionBanner query={query} />
      </Column>
      <PagedList
        query={query}
        data={companies}
        keyExtractor={(company) => company.id}
        renderItem={({ item, index }) => renderCompany(item, index)}
        {...(!isPicker && { ItemSeparatorComponent: null })}
        emptyState={
          searchText === '' ? (
            <StateMessage
              icon={Building}
              title={t('companies.emptyTitle')}
              message={t('companies.emptyMessage')}
            />
          ) : (
            <NoMatchesMessage />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
