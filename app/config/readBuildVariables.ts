/** Required in a store build. Each variable is described in .env.example. */
const STORE_VARIABLE_NAMES = [
  'AGENCY_EMAIL',
  'FIREBASE_API_KEY',
  'FIREBASE_PROJECT_ID',
  'FIREBASE_APP_ID',
  'GOOGLE_MAPS_ANDROID_API_KEY',
  'GOOGLE_MAPS_IOS_API_KEY',
  'BUGSNAG_API_KEY',
] as const;

const VARIABLE_NAMES = [...STORE_VARIABLE_NAMES, 'AGENCY_PHONE', 'EAS_PROJECT_ID'] as const;

export type BuildVariables = Partial<Record<(typeof VARIABLE_NAMES)[number], string>>;

/** Omits blank variables. With `BUILD_PROFILE=store`, throws if a required one is missing. */
export function readBuildVariables(
  environment: Record<string, string | undefined>,
): BuildVariables {
  const variables: BuildVariables = {};
  for (const name of VARIABLE_NAMES) {
    const value = environment[name]?.trim();
    if (value) variables[name] = value;
  }
  const missingNames = STORE_VARIABLE_NAMES.filter((name) => !variables[name]);
  if (environment.BUILD_PROFILE === 'store' && missingNames.length > 0) {
    throw new Error(`a store build requires the environment variables ${missingNames.join(', ')}`);
  }
  return variables;
}
