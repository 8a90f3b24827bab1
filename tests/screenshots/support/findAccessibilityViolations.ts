import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Rules that concern only a web page, each with the reason why a phone is not affected. */
const WEB_ONLY_RULES = {
  bypass: 'A native screen has no skip links or landmarks.',
  'document-title': 'A native screen has no document.',
  'html-has-lang': 'A native screen has no document.',
  'meta-viewport': 'The system provides zoom.',
  'scrollable-region-focusable': 'VoiceOver and TalkBack scroll without keyboard focus.',
  'aria-hidden-focus': 'A native navigator removes inactive screens from the focus order.',
  'aria-required-children': 'Native roles require no particular nesting.',
  'aria-required-parent': 'Native roles require no particular nesting.',
};

/** Resolves to one line for each element that violates a rule. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // The default mode opens another page to merge the results of iframes, and the app has none.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_TAGS)
    .disableRules(Object.keys(WEB_ONLY_RULES))
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
  );
}
