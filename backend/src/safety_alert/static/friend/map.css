/* The grid gives the map a surface where there is neither a site plan nor a tile. */
#map {
  position: fixed;
  z-index: 0;
  inset: 0;
  background: radial-gradient(var(--map-grid) 1.5px, transparent 0) 0 0 / 24px 24px
    var(--map-ground);
  font: inherit;
  outline-offset: -3px;
}

.plan-feature {
  fill: none;
  fill-opacity: 1;
  stroke: var(--feature-color);
}

.plan-polygon {
  fill: var(--feature-color);
  stroke-width: 0;
}

.plan-boundary {
  --feature-color: var(--map-ground);
  stroke: var(--map-outline);
  stroke-dasharray: 8 6;
  stroke-width: 1.5;
}

.plan-lawn {
  --feature-color: var(--map-lawn);
}

.plan-water {
  --feature-color: var(--map-water);
}

.plan-parking {
  --feature-color: var(--map-parking);
  stroke: var(--map-outline);
  stroke-dasharray: 4 4;
  stroke-width: 1;
}

.plan-building {
  --feature-color: var(--map-building);
  stroke: var(--map-outline);
  stroke-width: 1.5;
}

.plan-road,
.plan-path {
  --feature-color: var(--map-road);
}

.plan-road.plan-linestring {
  stroke-width: max(2px, 8px * var(--pixels-per-metre));
}

.plan-path.plan-linestring {
  stroke-width: max(1px, 2.5px * var(--pixels-per-metre));
}

.plan-label {
  display: grid;
  place-items: center;
  color: var(--map-label);
  font-size: 12px;
  font-weight: 600;
  line-height: 1.15;
  text-align: center;
  overflow-wrap: normal;
}

.trail {
  stroke: var(--primary);
  stroke-width: 5;
}

.accuracy-circle {
  fill: var(--primary);
  fill-opacity: 0.16;
  stroke: none;
}

.position-marker,
.destination-marker {
  display: grid;
  place-items: center;
  border: 3px solid var(--on-fill);
  border-radius: 50%;
  background: var(--primary-fill);
  box-shadow: 0 2px 8px rgb(17 24 39 / 30%);
  color: var(--on-fill);
}

.destination-marker .icon {
  width: 20px;
  height: 20px;
}

#map .leaflet-control-attribution {
  background: var(--card);
  color: var(--text-secondary);
  font-size: 11px;
}

/* Between Leaflet's tile pane (200) and its overlay pane (400). */
.leaflet-sitePlan-pane {
  z-index: 300;
}

.leaflet-sitePlanLabels-pane {
  z-index: 350;
}
