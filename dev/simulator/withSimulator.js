import i18n from '../../localization/i18n.js'
import Controls from './Controls.js'
import texts from './texts.js'
import { createTrainer } from './trainer.js'

/** Adds the simulator to an entry's services: its link, and its controls for screens to place. */
export function withSimulator(services) {
  i18n.addResourceBundle('en', 'simulator', texts)
  const trainer = createTrainer(services.clock)
  return {
    ...services,
    links: { ...services.links, sim: trainer.link },
    simulator: { ...trainer, Controls },
  }
}
