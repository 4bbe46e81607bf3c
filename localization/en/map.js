export default {
  label: 'Map',
  follow: 'Follow the aircraft',
  northUp: 'Turn the map north up',
  trackUp: 'Turn the map track up',
  fit: 'Fit in view',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  goTo: 'Go to coordinates',
  go: 'Show on the map',
  nowhere: 'No position is known yet, so the map is at 0°N 0°E. Search to move it.',
}
