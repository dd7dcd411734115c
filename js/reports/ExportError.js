/** A failure that is no defect of the app. `kind` is 'offline', 'server' or 'phone', and selects what the screen says. */
export class ExportError extends Error {
  constructor(kind, message) {
    super(message);
    this.name = 'ExportError';
    this.kind = kind;
  }
}
