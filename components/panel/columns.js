import sum from 'lodash/sum.js'

/** Whole widths that share `width` in the given proportions. */
export const columns = (width, shares) =>
  shares.map((share) => Math.floor((width * share) / sum(shares)))
