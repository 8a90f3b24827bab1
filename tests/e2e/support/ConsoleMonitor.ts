import type { Page } from '@playwright/test';

/** Warnings of react-native-web about its dependencies. The phone build cannot produce them. */
const WEB_ONLY_WARNINGS = [
  /props\.pointerEvents is deprecated/,
  /"shadow\*" style props are deprecated/,
  /`useNativeDriver` is not supported/,
];

/** Collects the page errors, console errors and console warnings of one page. */
export class ConsoleMonitor {
  private readonly messages: string[] = [];
  private readonly allowedPatterns = [...WEB_ONLY_WARNINGS];

  constructor(page: Page) {
    page.on('pageerror', (error) =>
      this.messages.push(`page error: ${error.stack ?? error.message}`),
    );
    page.on('console', (message) => {
      if (message.type() !== 'error' && message.type() !== 'warning') return;
      this.messages.push(`${message.type()}: ${message.text()} (${message.location().url})`);
    });
  }

  allowMessages(...patterns: RegExp[]): void {
    this.allowedPatterns.push(...patterns);
  }

  getUnexpectedMessages(): string[] {
    return [...new Set(this.messages)].filter(
      (message) => !this.allowedPatterns.some((pattern) => pattern.test(message)),
    );
  }
}
