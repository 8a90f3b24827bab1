import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, View } from 'react-native';

import { RADIUS } from '../../constants/theme';
import { useColors } from '../../contexts/ThemeContext';
import { Card } from './Card';
import { Column, Row } from './Layout';

interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
}

export function SkeletonBlock({ height, width = '100%' }: SkeletonBlockProps) {
  const backgroundColor = useColors().divider;
  return <View style={{ width, height, borderRadius: RADIUS.button, backgroundColor }} />;
}

/** Groups skeleton blocks into one loading indicator for screen readers. */
export function Skeleton({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  return (
    <Column gap="md" accessible role="progressbar" aria-label={t('common.loading')}>
      {children}
    </Column>
  );
}

/** A card with a tile, a title, a subtitle and `lineCount` further lines. */
export function SkeletonCard({ lineCount = 0 }: { lineCount?: number }) {
  return (
    <Card>
      <Row gap="md">
        <SkeletonBlock width={44} height={44} />
        <Column fill gap="sm">
          <SkeletonBlock width="65%" height={16} />
          <SkeletonBlock width="40%" height={12} />
        </Column>
      </Row>
      {Array.from({ length: lineCount }, (_, index) => (
        <SkeletonBlock key={index} width={index % 2 === 0 ? '80%' : '55%'} height={14} />
      ))}
    </Card>
  );
}

export function ListSkeleton({ lineCount }: { lineCount?: number }) {
  return (
    <Skeleton>
      <SkeletonCard lineCount={lineCount} />
      <SkeletonCard lineCount={lineCount} />
      <SkeletonCard lineCount={lineCount} />
    </Skeleton>
  );
}

/** The shape of a detail screen: a map, a heading and two cards. */
export function DetailSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={140} />
      <SkeletonBlock width="60%" height={24} />
      <SkeletonBlock width="40%" height={14} />
      <SkeletonCard />
      <SkeletonCard lineCount={2} />
    </Skeleton>
  );
}
