import { matchesSearch } from '@orada/domain';
import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConnectionBanner } from '../../../components/common/ConnectionBanner';
import { NoMatchesMessage } from '../../../components/common/NoMatchesMessage';
import { PagedList } from '../../../components/common/PagedList';
import { QueryFallback } from '../../../components/common/QueryFallback';
import { StarterList } from '../../../components/templates/StarterList';
import { TemplateCard } from '../../../components/templates/TemplateCard';
import { DraftsLoader } from '../../../components/templates/TemplateLoaders';
import {
  Button,
  Card,
  ListSkeleton,
  Screen,
  ScreenHeader,
  SearchField,
  Sheet,
  StateMessage,
} from '../../../components/ui';
import { SPACING } from '../../../constants/theme';
import { useSearchText } from '../../../hooks/useSearchText';
import { useTemplateItems } from '../../../hooks/useTemplates';
import type { DraftContent } from '../../../services/templates/draftContent';
import type { TemplateDrafts } from '../../../services/templates/TemplateDrafts';

const MAX_UNSEARCHED_ITEM_COUNT = 6;

export function TemplatesScreen() {
  return <DraftsLoader>{(drafts) => <LoadedTemplatesScreen drafts={drafts} />}</DraftsLoader>;
}

function LoadedTemplatesScreen({ drafts }: { drafts: TemplateDrafts }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { typedText, setTypedText, searchText } = useSearchText();
  const { query, items } = useTemplateItems(drafts, searchText);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const matchingItems = items.filter(({ form }) => matchesSearch(searchText, form.name));
  const isSearching = typedText !== '' || searchText !== '';

  function createTemplate(content: DraftContent) {
    setIsSheetOpen(false);
    setTypedText('');
    navigation.navigate('TemplateEditor', { templateId: drafts.createDraft(content) });
  }

  const header = (
    <>
      <ScreenHeader title={t('templates.title')} onBack={() => navigation.goBack()} />
      {(items.length > MAX_UNSEARCHED_ITEM_COUNT || isSearching) && (
        <SearchField label={t('templates.search')} value={typedText} onChangeText={setTypedText} />
      )}
      <ConnectionBanner query={query} />
    </>
  );

  if (query.data && items.length === 0 && !isSearching) {
    return (
      <Screen header={header} onRefresh={query.refetch}>
        <StateMessage
          isInline
          icon={ClipboardList}
          title={t('templates.emptyTitle')}
          message={t('templates.emptyMessage')}
        />
        <Card style={styles.starters}>
          <StarterList onSelect={createTemplate} />
        </Card>
      </Screen>
    );
  }
  const skeleton = <ListSkeleton lineCount={1} />;
  // Drafts are on this phone, so they are listed even while the published forms are not.
  const hasOnlyDrafts = !query.data && matchingItems.length > 0;
  const fallbackFooter = (
    <View style={styles.fallback}>
      <QueryFallback query={query} skeleton={skeleton} />
    </View>
  );

  return (
    <Screen
      isScrollable={false}
      header={header}
      footer={
        <Button icon={Plus} label={t('templates.new')} onPress={() => setIsSheetOpen(true)} />
      }
    >
      <PagedList
        query={query}
        data={matchingItems}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => (
          <TemplateCard
            item={item}
            onPress={() => navigation.navigate('TemplateEditor', { templateId: item.id })}
          />
        )}
        skeleton={skeleton}
        emptyState={<NoMatchesMessage />}
        {...(hasOnlyDrafts && { ListFooterComponent: fallbackFooter })}
      />
      {isSheetOpen && (
        <Sheet title={t('templates.new')} onClose={() => setIsSheetOpen(false)}>
          <StarterList onSelect={createTemplate} />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  starters: { paddingVertical: SPACING.xs },
  fallback: { paddingTop: SPACING.md },
});
