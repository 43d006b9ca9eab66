import { fetchJson } from './api.js';
import { drawSitePlan } from './sitePlan.js';
import { setVisibility } from './view.js';

const { L: leaflet } = window;

const MAX_ZOOM = 20;
const MAX_AUTOMATIC_ZOOM = 17.5;
// Wide enough to keep the markers clear of the map buttons.
const FRAME_MARGIN_X_PX = 92;
const FRAME_MARGIN_Y_RATIO = 0.2;
// After a longer gap between two positions, the server can hold pings that this page never saw.
const MAX_TRAIL_GAP_MS = 20_000;
const FLAG_ICON =
  '<svg class="icon" aria-hidden="true"><use href="../static/vendor/material-icons/icons.svg#flag"/></svg>';

function createMarker(className, size, html = '') {
  const icon = leaflet.divIcon({ className, html, iconSize: [size, size] });
  return leaflet.marker([0, 0], { icon, interactive: false, keyboard: false });
}

/** Shows the person, their trail and their destination, and follows them until the viewer pans. */
export class TrackingMap {
  #map;
  #status;
  #isFollowing = true;
  #isSitePlanRequested = false;
  #sitePlanBounds = null;
  #trailEndTime = 0;
  #trail = leaflet.polyline([], { className: 'trail', interactive: false });
  #accuracyCircle = leaflet.circle([0, 0], { className: 'accuracy-circle', interactive: false });
  #positionMarker = createMarker('position-marker', 22).setZIndexOffset(1000);
  #destinationMarker = createMarker('destination-marker', 38, FLAG_ICON);

  constructor(element) {
    const options = {
      zoomControl: false,
      attributionControl: false,
      zoomSnap: 0.25,
      maxZoom: MAX_ZOOM,
    };
    this.#map = leaflet.map(element, options).fitWorld();
    this.#map.on('dragstart dblclick', () => this.#stopFollowing());
    this.#map.on('resize', () => this.#isFollowing && this.#frameMarkers());
    element.addEventListener('keydown', ({ key }) => key !== 'Tab' && this.#stopFollowing());
    element.addEventListener('wheel', () => this.#stopFollowing(), { passive: true });
    element.addEventListener('touchmove', () => this.#stopFollowing(), { passive: true });
    this.#trail.addTo(this.#map);

    const { tileUrl, tileAttribution } = element.dataset;
    if (tileUrl) {
      leaflet.control.attribution({ position: 'topright', prefix: false }).addTo(this.#map);
      leaflet
        .tileLayer(tileUrl, { attribution: tileAttribution, maxNativeZoom: 18, maxZoom: MAX_ZOOM })
        .addTo(this.#map);
    }
  }

  showStatus(status) {
    this.#status = status;
    const { position, destination } = status;
    if (destination) this.#destinationMarker.setLatLng(destination).addTo(this.#map);
    if (position) {
      this.#positionMarker.setLatLng(position).addTo(this.#map);
      this.#accuracyCircle
        .setLatLng(position)
        .setRadius(position.accuracyM ?? 0)
        .addTo(this.#map);
      setVisibility('off-plan', !this.#sitePlanBounds?.contains([position.lat, position.lng]));
    }
    setVisibility('recenter-button', !this.#isFollowing);
    if (this.#isFollowing) this.#frameMarkers();

    // Neither request may delay the next position. Each is retried at the next poll if it fails.
    if (!this.#isSitePlanRequested) this.#loadSitePlan();
    if (position && destination) this.#extendTrail(position);
  }

  resumeFollowing() {
    this.#isFollowing = true;
    this.showStatus(this.#status);
  }

  changeZoom(levelCount) {
    this.#stopFollowing();
    const center = this.#status.position ?? this.#map.getCenter();
    this.#map.setZoomAround(center, this.#map.getZoom() + levelCount);
  }

  #stopFollowing() {
    this.#isFollowing = false;
    setVisibility('recenter-button', true);
  }

  #frameMarkers() {
    const points = [this.#status.position, this.#status.destination].filter(Boolean);
    const viewport = document.getElementById('map-viewport')?.getBoundingClientRect();
    if (points.length === 0 || !viewport) return;
    const margin = leaflet.point(FRAME_MARGIN_X_PX, viewport.height * FRAME_MARGIN_Y_RATIO);
    this.#map.fitBounds(leaflet.latLngBounds(points), {
      animate: false,
      maxZoom: MAX_AUTOMATIC_ZOOM,
      paddingTopLeft: margin.add([viewport.left, viewport.top]),
      paddingBottomRight: margin
        .add(this.#map.getSize())
        .subtract([viewport.right, viewport.bottom]),
    });
  }

  async #loadSitePlan() {
    this.#isSitePlanRequested = true;
    const sitePlan = await fetchJson('/site-plan').catch(() => null);
    if (sitePlan) {
      this.#sitePlanBounds = drawSitePlan(this.#map, sitePlan);
      this.showStatus(this.#status);
    } else {
      this.#isSitePlanRequested = false;
    }
  }

  async #extendTrail(position) {
    const time = Date.parse(position.locatedAt);
    const gapMs = time - this.#trailEndTime;
    this.#trailEndTime = time;
    if (gapMs > MAX_TRAIL_GAP_MS) {
      const trail = await fetchJson('/trail').catch(() => null);
      if (trail) this.#trail.setLatLngs(trail.items);
      else this.#trailEndTime = 0;
    } else if (gapMs > 0) {
      this.#trail.addLatLng(position);
    }
  }
}
