import { COLORS, FONT_FAMILIES } from '../../app/src/constants/theme';

function declareVariables(values: Record<string, string>, prefix = ''): string {
  const declarations = Object.entries(values).map(
    ([name, value]) => `--${prefix}${name}: ${value};`,
  );
  return `:root { ${declarations.join(' ')} }`;
}

/** Gives the preview's style sheets the app's tokens, such as `--primary` and `--font-bold`. */
export function installThemeVariables(): void {
  const style = document.createElement('style');
  style.textContent = [
    declareVariables(FONT_FAMILIES, 'font-'),
    declareVariables(COLORS.light),
    `@media (prefers-color-scheme: dark) { ${declareVariables(COLORS.dark)} }`,
  ].join('\n');
  document.head.append(style);
}
