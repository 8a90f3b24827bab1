import { useNavigation } from '@react-navigation/native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Building from 'lucide-react-native/icons/building';
import Check from 'lucide-react-native/icons/check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useHasDocuments } from '../../hooks/useJobs';
import { ConnectionBanner } from '../common/ConnectionBanner';
import { QueryFallback } from '../common/QueryFallback';
import { CompanySheet } from '../companies/CompanySheet';
import { Button, Card, Column, IconTile, ProgressBar, Row, Text } from '../ui';

const STEPS = ['company', 'template', 'job'] as const;
const STEP_ICONS = { company: Building, template: ClipboardList, job: Briefcase };

/** Leads an agency without jobs from its first company to its first template and job. */
export function FirstRunGuide() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const companyQuery = useHasDocuments('companies');
  const templateQuery = useHasDocuments('templates');
  const [isAddingCompany, setIsAddingCompany] = useState(false);

  if (companyQuery.data === undefined) return <QueryFallback query={companyQuery} />;
  if (templateQuery.data === undefined) return <QueryFallback query={templateQuery} />;

  const isDone = { company: companyQuery.data, template: templateQuery.data, job: false };
  const currentStep = STEPS.find((step) => !isDone[step]);
  const startStep = {
    company: () => setIsAddingCompany(true),
    template: () => navigation.navigate('Templates'),
    job: () => navigation.navigate('JobCreate'),
  };
  const closeSheet = () => setIsAddingCompany(false);

  return (
    <>
      <ConnectionBanner />
      <Column gap="md" style={styles.intro}>
        <Text color="textMuted">{t('adminJobs.firstRun.message')}</Text>
        <ProgressBar
          label={t('adminJobs.firstRun.title')}
          fractions={STEPS.map((step) => Number(isDone[step]))}
        />
      </Column>
      {STEPS.map((step) => (
        <Card key={step}>
          <Row gap="md" align="flex-start">
            {isDone[step] ? (
              <IconTile icon={Check} tone="success" />
            ) : (
              <IconTile
                icon={STEP_ICONS[step]}
                tone={step === currentStep ? 'primary' : 'neutral'}
              />
            )}
            <Column fill>
              <Text role="heading" variant="cardTitle">
                {t(`adminJobs.firstRun.${step}.title`)}
              </Text>
              <Text variant="caption" color={isDone[step] ? 'success' : 'textMuted'}>
                {t(isDone[step] ? 'adminJobs.firstRun.done' : `adminJobs.firstRun.${step}.message`)}
              </Text>
            </Column>
          </Row>
          {step === currentStep && (
            <Button label={t(`adminJobs.firstRun.${step}.action`)} onPress={startStep[step]} />
          )}
          {step === currentStep && step === 'job' && (
            <Button
              variant="secondary"
              label={t('jobImport.title')}
              onPress={() => navigation.navigate('JobImport')}
            />
          )}
        </Card>
      ))}
      {isAddingCompany && <CompanySheet onSaved={closeSheet} onClose={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  intro: { paddingBottom: SPACING.xs },
});
