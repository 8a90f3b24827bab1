import type { Assignment, FormTemplate, PhotoMetadata, Submission } from '@orada/domain';
import type { TFunction } from 'i18next';

import type { Formatters } from '../../i18n/formatters';

export interface ReportedVisit {
  assignment: Assignment;
  submission: Submission;
  template: FormTemplate;
}

export interface EmbeddedPhoto extends PhotoMetadata {
  dataUri: string;
}

export interface VisitReport extends ReportedVisit {
  photos: EmbeddedPhoto[];
}

/** What each part of the PDF is rendered from. */
export interface RenderContext extends VisitReport {
  t: TFunction;
  formatters: Formatters;
}

export interface TaskControl {
  /** After an abort, the task rejects at the end of its current step. */
  signal: AbortSignal;
  onProgress: (doneCount: number) => void;
}
