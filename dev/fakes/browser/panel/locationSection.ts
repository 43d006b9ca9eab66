import {
  createButtonRow,
  createCheckbox,
  createNumberField,
  createSection,
  createSelect,
  type Widget,
} from './elements';
import { DEFAULT_POSITION, type LocationControls } from '../../location';

const METRES_PER_DEGREE = 111_195;
const STEP_LENGTH_M = 5;
const STEP_INTERVAL_MS = 1000;

const DIRECTIONS = {
  stopped: { north: 0, east: 0 },
  north: { north: 1, east: 0 },
  east: { north: 0, east: 1 },
  south: { north: -1, east: 0 },
  west: { north: 0, east: -1 },
};

type Direction = keyof typeof DIRECTIONS;

export function createLocationSection(location: LocationControls): Widget {
  let direction: Direction = 'stopped';

  function advancePosition(): void {
    if (direction === 'stopped') return;
    const { lat, lng } = location.getPosition();
    const { north, east } = DIRECTIONS[direction];
    const stepDegrees = STEP_LENGTH_M / METRES_PER_DEGREE;
    location.setPosition({
      lat: lat + north * stepDegrees,
      lng: lng + (east * stepDegrees) / Math.cos((lat * Math.PI) / 180),
    });
  }

  function createCoordinateField(label: string, axis: 'lat' | 'lng', limit: number): Widget {
    return createNumberField(
      label,
      { min: String(-limit), max: String(limit) },
      () => Number(location.getPosition()[axis].toFixed(6)),
      (value) => location.setPosition({ ...location.getPosition(), [axis]: value }),
    );
  }

  setInterval(advancePosition, STEP_INTERVAL_MS);

  return createSection('Location', [
    createCoordinateField('Latitude', 'lat', 90),
    createCoordinateField('Longitude', 'lng', 180),
    createSelect(
      `Move at ${STEP_LENGTH_M} m/s`,
      Object.keys(DIRECTIONS) as Direction[],
      () => direction,
      (value) => {
        direction = value;
      },
    ),
    createCheckbox('Location services', location.areServicesEnabled, location.setServicesEnabled),
    createCheckbox('GPS signal', location.hasSignal, location.setSignal),
    createCheckbox('Approximate only', location.isApproximate, location.setApproximate),
    createButtonRow({ 'Return to site centre': () => location.setPosition(DEFAULT_POSITION) }),
  ]);
}
