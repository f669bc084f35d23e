/** A message that did not go. Managers read the reason. `isFinal` means a retry cannot help. */
export class SendError extends Error {
  constructor(reason, { cause, isFinal = false } = {}) {
    super(reason, { cause });
    this.isFinal = isFinal;
  }
}
