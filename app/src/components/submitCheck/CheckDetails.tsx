import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { Tone } from '../../constants/theme';
import type { SubmitCheck } from '../../services/location/evaluateSubmitCheck';
import { ProximityDiagram } from '../location/ProximityDiagram';
import { AgencyContactCard } from '../profile/AgencyContactCard';
import { Column, SectionHeader, Text } from '../ui';
import { CheckHeadline } from './CheckHeadline';
import { ConditionList } from './ConditionList';

/** A share of the screen's height that leaves room for the headline on a small phone. */
const DIAGRAM_HEIGHT_RATIO = 0.255;

function getPositionTone({ failures, status }: SubmitCheck): Tone {
  if (failures.includes('outside_radius') || failures.includes('mocked_fix')) return 'danger';
  if (failures.includes('low_accuracy') || failures.includes('stale_fix')) return 'warning';
  return status === 'passed' ? 'success' : 'primary';
}

/** A wrong pin, or a building with no signal inside the radius, needs a change to the job. */
function SiteHelp({ jobTitle }: { jobTitle: string }) {
  const { t } = useTranslation();
  return (
    <>
      <Column gap="xs">
        <SectionHeader title={t('submitCheck.helpTitle')} />
        <Text variant="caption" color="textMuted">
          {t('submitCheck.helpMessage')}
        </Text>
      </Column>
      <AgencyContactCard subject={jobTitle} />
    </>
  );
}

export function CheckDetails({ check }: { check: SubmitCheck }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const isImprovedByMoving = ['too_far', 'inaccurate', 'timed_out'].includes(check.status);
  return (
    <>
      <ProximityDiagram
        site={check.job}
        position={check.fix}
        positionLabel={t('submitCheck.diagram.you')}
        tone={getPositionTone(check)}
        height={Math.round(height * DIAGRAM_HEIGHT_RATIO)}
      />
      <CheckHeadline check={check} />
      {check.status === 'window_ended' && <AgencyContactCard subject={check.job.title} />}
      <ConditionList check={check} />
      <Text variant="caption" color="textMuted" align="center">
        {t(isImprovedByMoving ? 'submitCheck.liveNote' : 'submitCheck.privacyNote')}
      </Text>
      {isImprovedByMoving && <SiteHelp jobTitle={check.job.title} />}
    </>
  );
}
