const { L: leaflet } = window;

const LABEL_SIZE = [84, 44];
const MIN_LABELLED_BUILDING_WIDTH_PX = 64;

function addBuildingLabel(map, { name, labelPosition }, bounds) {
  const text = document.createElement('span');
  text.textContent = name;
  const icon = leaflet.divIcon({ className: 'plan-label', html: text, iconSize: LABEL_SIZE });
  const options = { icon, pane: 'sitePlanLabels', interactive: false, keyboard: false };
  leaflet.marker(leaflet.GeoJSON.coordsToLatLng(labelPosition), options).addTo(map);
  return { text, bounds };
}

/** Draws `sitePlan` below every other overlay, and returns its bounds, or null when it is empty. */
export function drawSitePlan(map, sitePlan) {
  if (sitePlan.features.length === 0) return null;
  map.createPane('sitePlan');
  map.createPane('sitePlanLabels');
  const layer = leaflet
    .geoJSON(sitePlan, {
      renderer: leaflet.svg({ pane: 'sitePlan', padding: 1 }),
      interactive: false,
      style: ({ geometry, properties }) => ({
        className: `plan-feature plan-${geometry.type.toLowerCase()} plan-${properties.kind}`,
      }),
    })
    .addTo(map);
  const labels = layer
    .getLayers()
    .filter(({ feature }) => feature.properties.kind === 'building' && feature.properties.name)
    .map((building) => addBuildingLabel(map, building.feature.properties, building.getBounds()));

  function applyScale() {
    const metresPerPixel = map.distance(
      map.containerPointToLatLng([0, 0]),
      map.containerPointToLatLng([1, 0]),
    );
    map.getContainer().style.setProperty('--pixels-per-metre', 1 / metresPerPixel);
    for (const { text, bounds } of labels) {
      const widthPx = map.project(bounds.getNorthEast()).x - map.project(bounds.getSouthWest()).x;
      text.hidden = widthPx < MIN_LABELLED_BUILDING_WIDTH_PX;
    }
  }

  map.on('zoomend', applyScale);
  applyScale();
  return layer.getBounds();
}
