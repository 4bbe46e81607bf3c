import deburr from 'lodash/deburr.js'

/** A name of plain letters, digits and hyphens, whatever the parts hold. */
export function fileName(parts, extension) {
  const words = deburr(['lapwing', ...parts.filter(Boolean)].join(' ')).match(/[a-z0-9]+/gi)
  return `${words.join('-').toLowerCase()}.${extension}`
}

/** 20270107-1432z, in UTC. */
export const fileTime = (iso) => `${iso.slice(0, 16).replace(/[-:]/g, '').replace('T', '-')}z`
