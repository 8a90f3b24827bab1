import { SIZES } from '../../constants/theme';
import { Card, Column, Row, Skeleton, SkeletonBlock } from '../ui';

const LABEL_WIDTHS = ['85%', '60%', '75%'] as const;

export function FormSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width="40%" height={24} />
      <SkeletonBlock height={6} />
      {LABEL_WIDTHS.map((width) => (
        <Card key={width}>
          <SkeletonBlock width={width} height={18} />
          <Row>
            <Column fill>
              <SkeletonBlock height={SIZES.touchTarget} />
            </Column>
            <Column fill>
              <SkeletonBlock height={SIZES.touchTarget} />
            </Column>
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}
