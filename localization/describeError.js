import i18n from './i18n.js'

/** The text for the `{ code, … }` error that a reader of typed or imported text gives. */
export const describeError = (error) =>
  error &&
  i18n.t([`entry:${error.code}`, `stripFiles:skipped.${error.code}`], {
    ...error,
    context: error.axis,
  })
