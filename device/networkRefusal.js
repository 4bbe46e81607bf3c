// A unit that is not there takes seconds to give "no route"; a denied app is told at once.
const AT_ONCE_MS = 300

/**
 * Neither system lets an app ask whether it may use the local network, so a refusal is told from
 * the error of a connect. When in doubt, it is a unit that cannot be reached.
 */
export const isNetworkRefusal = (os, { message }, elapsedMs) =>
  os === 'ios'
    ? /no route to host/i.test(message) && elapsedMs < AT_ONCE_MS
    : /\b(EPERM|EACCES)\b/.test(message)
