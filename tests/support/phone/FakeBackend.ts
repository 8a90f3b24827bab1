import {
  CALLABLE_CONTRACTS,
  type CallableName,
  type CallableOutput,
  type ParsedCallableInput,
  type RefusalParameters,
  type RefusalReason,
} from '@orada/domain';

import { answerAuthRequest } from './answerAuthRequest';

type CallableHandler<Name extends CallableName> = (
  input: ParsedCallableInput<Name>,
) => CallableOutput<Name> | Promise<CallableOutput<Name>>;

/** Returns the error that a handler throws to refuse a call. */
export function createRefusal(reason: RefusalReason, parameters: RefusalParameters = {}): Error {
  return Object.assign(new Error(reason), { details: { reason, parameters } });
}

function createResponse(status: number, body: object): Response {
  return new Response(JSON.stringify(body), { status });
}

/** A function streams its result or refusal as one event. An HTTP 503 does not come from it. */
async function toEventStream(response: Response): Promise<Response> {
  return response.status === 503 ? response : new Response(`data: ${await response.text()}\n\n`);
}

/** Answers the Firebase SDK's HTTP requests. A callable without a handler gets HTTP 503. */
export class FakeBackend {
  /** Every call that arrived with a valid input, in order. */
  readonly calls: { name: CallableName; input: unknown }[] = [];
  private readonly handlers = new Map<CallableName, (input: never) => unknown>();

  /** A handler that throws an error with `details` refuses the call. Any other error is a 503. */
  handleCalls<Name extends CallableName>(name: Name, handler: CallableHandler<Name>): void {
    this.handlers.set(name, handler);
  }

  refuseCalls(name: CallableName, reason: RefusalReason, parameters?: RefusalParameters): void {
    this.handlers.set(name, () => Promise.reject(createRefusal(reason, parameters)));
  }

  failCalls(name: CallableName): void {
    this.handlers.delete(name);
  }

  /** Calls arrive and are never answered. */
  stallCalls(name: CallableName): void {
    this.handlers.set(name, () => new Promise(() => {}));
  }

  getInputs<Name extends CallableName>(name: Name): ParsedCallableInput<Name>[] {
    return this.calls
      .filter((call) => call.name === name)
      .map((call) => call.input as ParsedCallableInput<Name>);
  }

  async answerRequest(url: URL, body: string, headers?: Headers): Promise<Response> {
    const endpoint = url.pathname.split('/').at(-1)!;
    if (!(endpoint in CALLABLE_CONTRACTS)) {
      return createResponse(200, answerAuthRequest(endpoint, body));
    }
    const response = await this.answerCall(endpoint as CallableName, JSON.parse(body).data);
    return headers?.get('Accept') === 'text/event-stream' ? toEventStream(response) : response;
  }

  private async answerCall(name: CallableName, data: unknown): Promise<Response> {
    try {
      const input = CALLABLE_CONTRACTS[name].input.safeParse(data);
      if (!input.success) throw createRefusal('invalid_input');
      this.calls.push({ name, input: input.data });
      const handler = this.handlers.get(name);
      if (!handler) throw new Error(`callable ${name} has no handler`);
      return createResponse(200, { result: (await handler(input.data as never)) ?? null });
    } catch (error) {
      const { message, details } = error as Error & { details?: unknown };
      return details
        ? createResponse(400, { error: { status: 'FAILED_PRECONDITION', message, details } })
        : createResponse(503, { error: { status: 'UNAVAILABLE', message } });
    }
  }
}
