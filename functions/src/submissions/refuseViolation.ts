import type { RuleViolation } from '@orada/domain';

import { RefusalError } from '../core/RefusalError';

export function refuseViolation({ reason, message, parameters }: RuleViolation): never {
  throw new RefusalError(reason, message, parameters);
}
