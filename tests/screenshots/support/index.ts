import { join } from 'node:path';

import { expect, type Phone, test as phoneTest } from '../../e2e/support';
import { findAccessibilityViolations } from './findAccessibilityViolations';
import { waitUntilRendered } from './waitUntilRendered';

const OUTPUT_DIRECTORY = join(__dirname, '../../../screenshots');

interface ScreenshotFixtures {
  /** Writes screenshots/<project>/<name>.png and runs axe. `phone` defaults to the newest one. */
  capture: (name: string, phone?: Phone) => Promise<void>;
}

export const test = phoneTest.extend<ScreenshotFixtures>({
  capture: ({ phones }, provide, { project }) =>
    provide(async (name, phone = phones.at(-1)) => {
      if (!phone) throw new Error(`capture("${name}") was called before openPhone`);
      await waitUntilRendered(phone.page);
      await phone.page.screenshot({ path: join(OUTPUT_DIRECTORY, project.name, `${name}.png`) });
      const violations = await findAccessibilityViolations(phone.page);
      expect.soft(violations, `accessibility violations in ${name}`).toEqual([]);
    }),
});

export { expect };
