export const SAMPLE_MS = 200
export const SIGNAL_LOST_MS = 3000
export const RETRY_MS = 5000
