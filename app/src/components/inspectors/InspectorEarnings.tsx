import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { InspectorTotals } from '../payouts/InspectorTotals';
import { Button, Card, Row, SectionHeader } from '../ui';

/** An inspector's totals, and a link to their rows on the Earnings tab. */
export function InspectorEarnings({ inspectorId }: { inspectorId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function showPayouts() {
    navigation.navigate('AdminTabs', { screen: 'Payouts', params: { inspectorId } }, { pop: true });
  }

  return (
    <>
      <Row wrap lineGap="none" justify="space-between" style={styles.heading}>
        <SectionHeader title={t('tabs.earnings')} />
        <Button variant="link" label={t('inspectors.detail.showPayouts')} onPress={showPayouts} />
      </Row>
      <Card>
        <InspectorTotals inspectorId={inspectorId} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  // The link's touch target extends into the gaps, so that the row is as high as other headings.
  heading: { marginVertical: -10 },
});
