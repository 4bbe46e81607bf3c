body {
  background: #000;
}

/* A phone moves the map's tiles as bitmaps. This has Chromium do the same. */
[data-testid='map-ground'] {
  will-change: transform;
}
