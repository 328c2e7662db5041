/** Thrown by a handler of the fake API to answer with an error body. */
export class Refusal extends Error {
  constructor(status, code, details) {
    super(code);
    this.status = status;
    this.body = { code, message: code, ...details };
  }
}
