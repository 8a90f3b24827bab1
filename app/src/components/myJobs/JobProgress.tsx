import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useWorkProgress } from '../../hooks/useFieldwork';
import { formatPhotoProgress } from '../../i18n/deliveryTexts';
import { getActiveDelivery, isDeliveryComplete } from '../../services/myJobs/deliveries';
import { getJobGroup, type JobEntry } from '../../services/myJobs/jobGroups';
import { Banner, ProgressBar, Row, Text } from '../ui';

function LabelledBar({ label, fraction }: { label: string; fraction: number }) {
  return (
    <Row wrap gap="md">
      <View style={styles.bar}>
        <ProgressBar label={label} fractions={[fraction]} />
      </View>
      <Text aria-hidden variant="caption" color="textMuted">
        {label}
      </Text>
    </Row>
  );
}

/** The answers of a form in progress, or the photo uploads of a submitted one. */
export function JobProgress({ entry }: { entry: JobEntry }) {
  const { t } = useTranslation();
  const group = getJobGroup(entry);
  const progress = useWorkProgress(group === 'in_progress' ? entry.work : undefined);
  const delivery = group === 'cancelled' ? null : getActiveDelivery(entry.work);

  if (progress) {
    const { answeredCount: answered, questionCount: total, issueCount } = progress;
    return (
      <>
        <LabelledBar
          label={t('common.fraction', { number: answered, total })}
          fraction={answered / total}
        />
        {issueCount === 0 && <Banner tone="warning" message={t('myJobs.notSubmitted')} />}
      </>
    );
  }
  if (!delivery || delivery.photoCount === 0 || isDeliveryComplete(delivery)) return null;
  return (
    <LabelledBar
      label={formatPhotoProgress(t, delivery)}
      fraction={delivery.uploadedPhotoCount / delivery.photoCount}
    />
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 1, flexBasis: 96 },
});
