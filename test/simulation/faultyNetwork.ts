import { AxiosError, type AxiosResponse, getAdapter, type InternalAxiosRequestConfig } from 'axios';

import type { ApiClient } from '@/api/client';
import type { Random } from '@/dev/demo/random';

const FAULTS = [
  'droppedRequest',
  'droppedResponse',
  'lateRequest',
  'repeatedRequest',
  'editInFlight',
  'serverError',
  'unauthorized',
] as const;
type Fault = (typeof FAULTS)[number];

const FAULT_PROBABILITY = 0.4;

const sendRequest = getAdapter('http');

function buildResponseError(config: InternalAxiosRequestConfig, status: number, code: string) {
  const response = { status, statusText: '', headers: {}, config, data: { code } };
  return new AxiosError(code, undefined, config, undefined, response);
}

/** Injects random faults into the sync requests between the devices' API clients and the real server. */
export function createFaultyNetwork(random: Random) {
  const injectedFaults: Fault[] = [];
  const lateRequests: InternalAxiosRequestConfig[] = [];
  let isInjecting = true;

  function pickFault(config: InternalAxiosRequestConfig): Fault | null {
    if (!isInjecting || !config.url?.startsWith('/sync/') || !random.pickBoolean(FAULT_PROBABILITY))
      return null;
    const fault = random.pickItem(FAULTS);
    injectedFaults.push(fault);
    return fault;
  }

  async function sendWithFault(
    config: InternalAxiosRequestConfig,
    editInFlight: () => void,
  ): Promise<AxiosResponse> {
    const networkError = new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    switch (pickFault(config)) {
      case 'droppedRequest':
        throw networkError;
      case 'droppedResponse':
        await sendRequest(config);
        throw networkError;
      case 'lateRequest':
        lateRequests.push(config);
        throw networkError;
      case 'serverError':
        throw buildResponseError(config, 500, 'internal_error');
      case 'unauthorized':
        throw buildResponseError(config, 401, 'unauthorized');
      case 'repeatedRequest':
        lateRequests.push(config);
        return sendRequest(config);
      case 'editInFlight':
        editInFlight();
        return sendRequest(config);
      case null:
        return sendRequest(config);
    }
  }

  /** Sends one delayed request to the server, and discards its response. */
  async function deliverLateRequest() {
    const [config] = lateRequests.splice(random.pickInteger(0, lateRequests.length - 1), 1);
    if (config) await sendRequest({ ...config, signal: undefined });
  }

  return {
    injectedFaults,
    deliverLateRequest,
    attachClient: (client: ApiClient, editInFlight: () => void) => {
      client.defaults.adapter = (config) => sendWithFault(config, editInFlight);
    },
    /** Stops injecting faults, and delivers every delayed request. */
    stopFaults: async () => {
      isInjecting = false;
      while (lateRequests.length > 0) await deliverLateRequest();
    },
  };
}
