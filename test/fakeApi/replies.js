export class Reply {
  constructor(status, data) {
    this.status = status;
    this.data = data;
  }
}

/** A handler's plain return value is a 200, and `undefined` a 204; these give any other answer. */
export const reply = (status, data) => new Reply(status, data);
export const replyError = (status, code, fields) => reply(status, {error: code, fields});

export function failWithNetworkError() {
  throw new Error('Network Error');
}

/** A handler, or any other stand-in, that never answers. */
export function waitForever() {
  return new Promise(() => {});
}

export function rejectOnAbort(signal) {
  return new Promise((resolve, reject) => signal.addEventListener('abort', () => reject(new Error('Aborted'))));
}
