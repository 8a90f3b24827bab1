import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { Tone } from '../../constants/theme';
import type { SubmitCheck } from '../../services/location/evaluateSubmitCheck';
import { ProximityDiagram } from '../location/ProximityDiagram';
import { Text } from '../ui';
import { CheckHeadline } from './CheckHeadline';
import { ConditionList } from './ConditionList';

/** A share of the screen's height that leaves room for the headline on a small phone. */
const DIAGRAM_HEIGHT_RATIO = 0.255;

function getPositionTone({ failures, status }: SubmitCheck): Tone {
  if (failures.includes('outside_radius') || failures.includes('mocked_fix')) return 'danger';
  if (failures.includes('low_accuracy') || failures.includes('stale_fix')) return 'warning';
  return status === 'passed' ? 'success' : 'primary';
}

export function CheckDetails({ check }: { check: SubmitCheck }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const isImprovedByMoving = check.status === 'too_far' || check.status === 'inaccurate';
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
      <ConditionList check={check} />
      <Text variant="caption" color="textMuted" align="center">
        {t(isImprovedByMoving ? 'submitCheck.liveNote' : 'submitCheck.privacyNote')}
      </Text>
    </>
  );
}
