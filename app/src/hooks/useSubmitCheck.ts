import { type Progress, SECOND_MS } from '@orada/domain';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices, useUserServices } from '../contexts/ServicesContext';
import { playSuccessHaptic } from '../services/haptics';
import { evaluateSubmitCheck } from '../services/location/evaluateSubmitCheck';
import { PositionTracker } from '../services/location/PositionTracker';
import type { PositionFix } from '../types/adapters';
import type { Work } from '../types/fieldwork';
import { useLanguage } from './useLanguage';
import { useNow } from './useNow';

/** Follows the position while the caller is mounted, and submits the form with it. */
export function useSubmitCheck(
  { assignment: { id, job }, photos }: Work,
  progress: Progress,
  onSubmitted: () => void,
) {
  const services = useServices();
  const { fieldwork } = useUserServices();
  const language = useLanguage();
  const now = useNow(SECOND_MS);
  const { lat, lng, radiusM } = job;
  const tracker = useMemo(
    () => new PositionTracker(services, { lat, lng, radiusM }),
    [services, lat, lng, radiusM],
  );
  const check = evaluateSubmitCheck({
    ...useStore(tracker.store),
    job,
    progress,
    isPreparingPhotos: photos.some((photo) => photo.isProcessing),
    now,
  });
  const submission = useMutation({
    mutationFn: (fix: PositionFix) => fieldwork.submitForm(id, fix, language),
    onSuccess: () => {
      playSuccessHaptic();
      onSubmitted();
    },
  });

  useEffect(() => tracker.start(), [tracker]);
  useEffect(() => {
    if (check.status === 'passed') playSuccessHaptic();
  }, [check.status]);

  return {
    check,
    isSubmitting: submission.isPending,
    submitError: submission.error,
    retryCheck: () => void tracker.retry(),
    submitForm: () => {
      const fix = tracker.recheckFix();
      if (fix) submission.mutate(fix);
    },
  };
}
