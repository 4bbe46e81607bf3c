// Draws the icons and the splash, and makes the alert tone: `npm run artwork`.
import { writeFile } from 'node:fs/promises'
import { chromium } from '@playwright/test'
import { launchOptions } from '../driver/chromium.js'

// A lapwing's crested head, over the blue line and a sprayed swath.
const MARK = `
  <path fill="#fff" d="M22 72c3-11 10-17 18-22 1-6 3-10 6-13-11-1-21-8-26-21 9 10 20 14 33 15 10-2 19 3 21 12l14 5-14 3c-1 8-4 15-10 21Z"/>
  <circle cx="63" cy="42" r="2.7" fill="#18181b"/>
  <rect x="12" y="76" width="76" height="5" rx="2.5" fill="#3b82f6"/>
  <rect x="12" y="84" width="52" height="5" rx="2.5" fill="#22c55e"/>`

const PICTURES = [
  { name: 'icon', size: 1024, margin: 12, background: '#18181b' },
  { name: 'adaptive-icon', size: 1024, margin: 38 },
  { name: 'splash', size: 600, margin: 30 },
  { name: 'favicon', size: 48, margin: 0, background: '#18181b' },
]

/** Two rising pairs of beeps, as 16-bit mono WAV. */
function alertTone() {
  const rate = 22050
  const beep = Math.round(rate * 0.17)
  const samples = Int16Array.from({ length: beep * 4 }, (_, at) => {
    const hertz = Math.floor(at / beep) % 2 ? 1400 : 1050
    const loudness = Math.min(1, (at % beep) / 150, Math.max(0, beep * 0.8 - (at % beep)) / 150)
    return 28000 * loudness * Math.sin((2 * Math.PI * hertz * at) / rate)
  })
  const words = (...values) => Buffer.from(Uint32Array.from(values).buffer)
  const chunk = (id, ...parts) =>
    Buffer.concat([Buffer.from(id), words(Buffer.concat(parts).length), ...parts])
  const format = words(0x00010001, rate, rate * 2, 0x00100002)
  return chunk(
    'RIFF',
    Buffer.from('WAVE'),
    chunk('fmt ', format),
    chunk('data', Buffer.from(samples.buffer))
  )
}

const browser = await chromium.launch(launchOptions())
for (const { name, size, margin, background = 'none' } of PICTURES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } })
  const side = 100 + 2 * margin
  await page.setContent(
    `<body style="margin:0;background:${background}"><svg style="display:block" viewBox="${-margin} ${2 - margin} ${side} ${side}">${MARK}</svg>`
  )
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: background === 'none' })
}
await browser.close()
await writeFile('assets/alert.wav', alertTone())
