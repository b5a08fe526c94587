/** A fault in a file that the operator brought. Its message is written for them. */
export class DataFileError extends Error {
  constructor(file: string, fault: string, options?: ErrorOptions) {
    super(`${file}: ${fault} Nothing was changed.`, options);
  }
}
