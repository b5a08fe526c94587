/** A fault in a road or weather file. Its message is written for the operator. */
export class DataFileError extends Error {
  constructor(file: string, fault: string, options?: ErrorOptions) {
    super(`${file}: ${fault} Nothing was changed.`, options);
  }
}
