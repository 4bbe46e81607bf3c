/** An id for a record on this device. Ids sort by when they were made. */
export const newId = (clock) =>
  `${Math.floor(clock.wallMs()).toString(36)}-${Math.random().toString(36).slice(2, 12)}`
