export const MAX_FILE_BYTES = 20 * 1024 * 1024
export const MAX_STRIPS = 20000

/** A whole file that cannot be read. `code` names its text, and `values` fills that in. */
export class StripFileError extends Error {
  constructor(code, values = {}) {
    super(code)
    this.code = code
    this.values = values
  }
}
