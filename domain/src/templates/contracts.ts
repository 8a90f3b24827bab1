import { z } from 'zod/v3';

import type { CallableContracts } from '../contract';
import { countSchema, formTemplateSchema, idSchema, templateContentSchema } from '../model';

export const TEMPLATE_CONTRACTS = {
  publishTemplate: {
    input: z.object({
      templateId: idSchema,
      /** The version that `content` replaces, or 0 for a new template. It must be the latest. */
      baseVersion: countSchema,
      content: templateContentSchema,
    }),
    /** The version that holds `content`. Content that is already published adds none. */
    output: formTemplateSchema,
  },
} satisfies CallableContracts;

export const TEMPLATE_REFUSAL_REASONS = ['template_invalid', 'template_outdated'] as const;
