import {EventEmitter, once} from 'node:events';
import axios from 'axios';
import {rejectOnAbort} from '../fakeApi/replies';

/**
 * Connects one phone to the real API. Each queued fault applies to one request: `lost_request`, `lost_reply` or
 * `unavailable` (a 503). An aborted request still reaches the server, as one that was already sent does.
 */
export function createFaultyNetwork({baseURL, isOnline}) {
  const faults = [];
  const pendingResponses = [];
  const acceptedPayloads = new Set();
  const statusEvents = new EventEmitter();

  async function sendRequest(config) {
    const isMultipart = config.data instanceof FormData;
    const response = await fetch(axios.getUri(config), {
      method: config.method.toUpperCase(),
      headers: config.headers.concat(isMultipart ? {'Content-Type': false} : {}).toJSON(),
      body: config.data,
    });
    statusEvents.emit(String(response.status));
    if (response.ok && config.data) {
      acceptedPayloads.add(isMultipart ? config.data.get('fileName') : JSON.parse(config.data).notes);
    }
    return {status: response.status, data: await response.text(), headers: {}, config};
  }

  async function adapter(config) {
    const fault = isOnline() ? faults.shift() : 'lost_request';
    if (fault === 'lost_request') {
      throw new Error('Request lost');
    }
    if (fault === 'unavailable') {
      return {status: 503, data: '{"error":"unavailable"}', headers: {}, config};
    }
    const pendingResponse = sendRequest(config);
    pendingResponses.push(pendingResponse);
    const response = await Promise.race([pendingResponse, rejectOnAbort(config.signal)]);
    if (fault === 'lost_reply') {
      throw new Error('Reply lost');
    }
    return response;
  }

  return {
    httpClient: axios.create({baseURL, adapter}),
    queueFaults: newFaults => faults.push(...newFaults),
    clearFaults: () => faults.splice(0),
    /** Resolves when the server has answered every request sent so far. */
    waitForResponses: () => Promise.allSettled(pendingResponses),
    /** Resolves at the server's next response with this status. */
    waitForStatus: status => once(statusEvents, String(status)),
    /** Whether the server has accepted a request that carried these notes, or a file of this name. */
    hasDelivered: payload => acceptedPayloads.has(payload),
  };
}
