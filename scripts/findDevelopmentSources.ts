/** Matches from the repository root, which Metro writes as `/` and esbuild as `../../`. */
const DEVELOPMENT_SOURCE_PATTERN = /^[./]*(dev|tests)\/|node_modules\/react-native-web\//;

/** Returns the entries of a source map's `sources` that must not be in a production bundle. */
export function findDevelopmentSources(sources: string[]): string[] {
  return sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
}
