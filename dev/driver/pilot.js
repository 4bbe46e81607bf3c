import { JOB } from './telemetry.js'

export const PHONE = { width: 390, height: 844 }
export const TABLET = { width: 1180, height: 820 }

/** Works a page of Lapwing as a person would, by what is on view. */
export function createPilot(page) {
  const visible = (locator) => locator.filter({ visible: true })
  const role = (kind, name) => page.getByRole(kind, { name, exact: true })
  // A sheet comes last in the page, so its button is the one on top.
  const button = (name) => role('button', name).last()

  const pilot = {
    role,
    button,
    text: (text) => visible(page.getByText(text)),
    part: (testId) => visible(page.getByTestId(testId)),
    figure: (name) => pilot.part(`${name}-figure`),
    field: (label) => role('textbox', label).last(),
    choose: (name) => role('radio', name).click(),
    toggle: (name) => role('switch', name).click(),

    async tap(...names) {
      for (const name of names) await button(name).click()
    },
    async type(fields) {
      for (const [label, text] of Object.entries(fields))
        await pilot.field(label).fill(String(text))
    },
    async createJob(changes, finish = 'Save') {
      const job = { ...JOB, ...changes }
      await pilot.tap('Create job')
      await pilot.type({
        Name: job.name,
        'Target rate': job.targetRateLph,
        'Swath width': job.swathWidthM,
        'A latitude': job.aLat,
        'A longitude': job.aLon,
        'B latitude': job.bLat,
        'B longitude': job.bLon,
      })
      await pilot.tap(finish)
    },
    async connectTo(unit) {
      await pilot.tap('Connection')
      await pilot.type({ 'Wi-Fi address': unit.address })
      await pilot.tap('Add and connect')
      await unit.connected()
      await pilot.tap('Back')
    },
    async flyWith(unit, job) {
      await pilot.connectTo(unit)
      await pilot.createJob(job, 'Fly')
    },
    async flySimulator(job) {
      await pilot.tap('Connection', 'Start simulator', 'Back')
      await pilot.createJob(job, 'Fly')
    },
    async importFile(name, content) {
      const chooser = page.waitForEvent('filechooser')
      await pilot.tap('Import and export', 'Import a file')
      await (
        await chooser
      ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) })
    },
    async drag(from, right, down) {
      await page.mouse.move(from.x, from.y)
      await page.mouse.down()
      await page.mouse.move(from.x + right, from.y + down, { steps: 10 })
      await page.mouse.up()
    },
    async middleOf(testId) {
      const { x, y, width, height } = await pilot.part(testId).first().boundingBox()
      return { x: x + width / 2, y: y + height / 2 }
    },
  }
  return pilot
}
