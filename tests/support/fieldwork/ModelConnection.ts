import { ACTIVE_STATUSES, type Inspector, SECOND_MS } from '@orada/domain';

import { ApiError, toApiError } from '../../../app/src/services/api/ApiError';
import type { FieldworkContext } from '../../../app/src/services/fieldwork/context';
import type { FieldworkServer } from '../../../app/src/services/fieldwork/FieldworkServer';
import { withTimeout } from '../../../app/src/services/withTimeout';
import { FakeNetworkStatus } from '../../../dev/fakes/FakeNetworkStatus';
import { FaultInjector } from '../../../dev/fakes/FaultInjector';
import type { FieldworkCallable, ModelServer } from './ModelServer';

type RequestName = FieldworkCallable | keyof FieldworkServer;

const DEFAULT_TIMEOUT_MS = 25 * SECOND_MS;

/** The link between one phone and a `ModelServer`. */
export class ModelConnection {
  readonly network = new FakeNetworkStatus();
  /** Apply before the server sees a request. A pattern matches the JSON of a callable's input. */
  readonly requestFaults = new FaultInjector<RequestName>();
  /** Apply after a request has taken effect. */
  readonly responseFaults = new FaultInjector<RequestName>();
  /** While false, the listener receives no snapshot, although requests may pass. */
  isListenerConnected = true;

  constructor(private readonly server: ModelServer) {}

  /** `awaitStep` is awaited before each request, response and snapshot takes effect. */
  createClient(
    account: FieldworkContext['account'],
    awaitStep: () => Promise<void>,
  ): FieldworkServer {
    const { server } = this;
    const getCaller = () => account.getState().user as Inspector;

    const exchange = async <Result>(name: RequestName, handle: () => Result, target = '') => {
      if (account.getState().authStatus === 'lost') throw new ApiError('signed_out');
      await this.requestFaults.applyFaults(name, target);
      await awaitStep();
      if (!this.network.isOnline()) throw new ApiError('unreachable');
      const [result] = await Promise.allSettled([Promise.resolve().then(handle)]);
      await this.responseFaults.applyFaults(name, target);
      await awaitStep();
      if (!this.network.isOnline()) throw new ApiError('unreachable');
      if (result.status === 'rejected') throw result.reason;
      return result.value;
    };
    const sendRequest = <Result>(request: Promise<Result>, timeoutMs = DEFAULT_TIMEOUT_MS) =>
      withTimeout(request, timeoutMs).catch((error) => Promise.reject(toApiError(error)));
    const readData = <Result>(name: RequestName, handle: () => Result) =>
      sendRequest(exchange(name, handle));

    return {
      call(callableName, input, options) {
        const name = callableName as FieldworkCallable;
        const handle = () => server.handleCall({ caller: getCaller(), name, input }) as never;
        return sendRequest(exchange(name, handle, JSON.stringify(input)), options?.timeoutMs);
      },
      fetchAssignment: (id) =>
        readData('fetchAssignment', () => server.assignments.get(id) ?? null),
      fetchTemplate: (id) => readData('fetchTemplate', () => server.templates.get(id)!),
      fetchSubmission: (id) => readData('fetchSubmission', () => server.findSubmission(id)!),
      fetchUploadedPhotoIds: (assignmentId) =>
        readData('fetchUploadedPhotoIds', () =>
          [...server.photos.values()]
            .filter((photo) => photo.assignmentId === assignmentId)
            .map((photo) => photo.id),
        ),
      watchActiveAssignments: this.createListener(getCaller().id, awaitStep),
    };
  }

  private createListener(
    userId: string,
    awaitStep: () => Promise<void>,
  ): FieldworkServer['watchActiveAssignments'] {
    return (onData) => {
      let isSubscribed = true;
      let previousDelivery = Promise.resolve();
      const sendSnapshot = () => {
        if (!this.network.isOnline() || !this.isListenerConnected) return;
        const snapshot = [...this.server.assignments.values()].filter(
          ({ inspectorId, status }) => inspectorId === userId && ACTIVE_STATUSES.includes(status),
        );
        previousDelivery = previousDelivery.then(awaitStep).then(() => {
          if (isSubscribed) onData(snapshot);
        });
      };
      const subscriptions = [
        this.server.changeListeners.addListener(sendSnapshot),
        this.network.subscribe(sendSnapshot),
      ];
      sendSnapshot();
      return () => {
        isSubscribed = false;
        for (const unsubscribe of subscriptions) unsubscribe();
      };
    };
  }
}
