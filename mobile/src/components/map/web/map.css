/* The few rules of MapLibre's own style sheet that a map without its controls needs. */
.maplibregl-map {
  position: absolute;
  inset: 0;
  overflow: hidden;
  isolation: isolate;
  -webkit-tap-highlight-color: transparent;
}
.maplibregl-canvas-container {
  cursor: grab;
  touch-action: none;
  user-select: none;
}
.maplibregl-canvas-container:active {
  cursor: grabbing;
}
.maplibregl-canvas,
.maplibregl-marker {
  position: absolute;
  top: 0;
  left: 0;
}
.maplibregl-canvas:focus:not(:focus-visible) {
  outline: none;
}
.maplibregl-marker {
  pointer-events: none;
  will-change: transform;
}

.map-marker {
  display: block;
  margin: 0;
  padding: 0;
  border: 0;
  border-radius: 14px;
  background: none;
}
button.map-marker {
  cursor: pointer;
  pointer-events: auto;
}
button.map-marker:active {
  opacity: 0.7;
}
