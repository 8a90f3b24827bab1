import {
  CALLABLE_CONTRACTS,
  type CallableName,
  type CallableOutput,
  FUNCTIONS_REGION,
  type ParsedCallableInput,
} from '@orada/domain';
import { onCall } from 'firebase-functions/https';
import type { GlobalOptions } from 'firebase-functions/options';
import { onSchedule } from 'firebase-functions/scheduler';

import { authorizeCaller, type CallerKind, type Callers } from './authorizeCaller';
import { createContext, type ServerContext } from './context';
import type { ServerDependencies } from './dependencies';
import { RefusalError } from './RefusalError';
import { type SecretName, SECRETS } from './secrets';

const MAX_INSTANCE_COUNT = 10;

interface FunctionOptions extends Pick<GlobalOptions, 'timeoutSeconds' | 'memory' | 'concurrency'> {
  secrets?: readonly SecretName[];
}

export function createDeployOptions({ secrets = [], ...options }: FunctionOptions) {
  return {
    region: FUNCTIONS_REGION,
    maxInstances: MAX_INSTANCE_COUNT,
    secrets: secrets.map((name) => SECRETS[name]),
    ...options,
  };
}

function parseInput<Name extends CallableName>(
  name: Name,
  data: unknown,
): ParsedCallableInput<Name> {
  const result = CALLABLE_CONTRACTS[name].input.safeParse(data);
  if (result.success) return result.data;
  const issues = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  throw new RefusalError('invalid_input', `${name} input is invalid: ${issues.join('; ')}`);
}

/** Defines a callable that checks its caller, then parses its input with the contract of `name`. */
export function defineCallable<Name extends CallableName, Kind extends CallerKind>(
  name: Name,
  { callers, ...options }: FunctionOptions & { callers: readonly Kind[] },
  handler: (
    context: ServerContext,
    input: ParsedCallableInput<Name>,
    caller: Callers[Kind],
  ) => Promise<CallableOutput<Name>>,
) {
  return (dependencies: ServerDependencies) =>
    onCall(createDeployOptions(options), async (request) => {
      const context = createContext(dependencies, options.secrets ?? []);
      const caller = await authorizeCaller(context, request.auth, callers);
      return handler(context, parseInput(name, request.data), caller);
    });
}

/** Defines a callable that anyone can call, signed in or not. */
export function definePublicCallable<Name extends CallableName>(
  name: Name,
  options: FunctionOptions,
  handler: (
    context: ServerContext,
    input: ParsedCallableInput<Name>,
    ipAddress: string,
  ) => Promise<CallableOutput<Name>>,
) {
  return (dependencies: ServerDependencies) =>
    onCall(createDeployOptions(options), async (request) => {
      const context = createContext(dependencies, options.secrets ?? []);
      // Google's front end appends the peer address. Earlier entries come from the client.
      const forwardedFor = String(request.rawRequest.headers['x-forwarded-for'] ?? '');
      const ipAddress = forwardedFor.slice(forwardedFor.lastIndexOf(',') + 1).trim();
      return handler(context, parseInput(name, request.data), ipAddress);
    });
}

export function defineScheduledFunction(
  { schedule, ...options }: FunctionOptions & { schedule: string },
  handler: (context: ServerContext) => Promise<void>,
) {
  return (dependencies: ServerDependencies) =>
    onSchedule({ ...createDeployOptions(options), schedule, timeZone: 'Europe/Istanbul' }, () =>
      handler(createContext(dependencies, options.secrets ?? [])),
    );
}
