import type { PermissionKind } from '../../../../frontend/src/adapters/permissions';
import type { DeviceControls } from '../../createFakeDevice';
import type { AirplaneModeControls } from '../airplaneMode';
import {
  createButtonRow,
  createCheckbox,
  createElement,
  createNumberField,
  createOutput,
  createSection,
  createSelect,
  type Widget,
} from './elements';
import { createLinkSection } from './linkSection';
import { createLocationSection } from './locationSection';
import { createPushSection } from './pushSection';
import { PANEL_STYLES, WIDE_WINDOW_QUERY } from './styles';

const REFRESH_INTERVAL_MS = 300;

const PERMISSION_LABELS: [PermissionKind, string][] = [
  ['location', 'Location'],
  ['backgroundLocation', 'Background location'],
  ['notifications', 'Notifications'],
  ['camera', 'Camera'],
];

function createSystemSection(controls: DeviceControls, airplaneMode: AirplaneModeControls): Widget {
  const { battery, lifecycle } = controls;
  return createSection('System', [
    createCheckbox('Airplane mode', airplaneMode.isEnabled, airplaneMode.setEnabled),
    createCheckbox('App in foreground', lifecycle.isForeground, lifecycle.setForeground),
    createNumberField(
      'Battery (%)',
      { min: '0', max: '100' },
      () => Math.round((battery.getLevel() ?? 0) * 100),
      (percentage) => battery.setLevel(percentage / 100),
    ),
    createButtonRow({
      'Restart app': () => window.location.reload(),
      'Erase phone': () => {
        controls.dispose();
        localStorage.clear();
        window.location.reload();
      },
    }),
  ]);
}

function createPermissionSection({ lifecycle, permissions }: DeviceControls): Widget {
  const selects = PERMISSION_LABELS.map(([kind, label]) =>
    createSelect(
      label,
      ['requestable', 'granted', 'blocked'],
      () => permissions.getState(kind),
      (state) => {
        // On a phone the user leaves the app to change a permission, then returns.
        lifecycle.setForeground(false);
        permissions.setState(kind, state);
        lifecycle.setForeground(true);
      },
    ),
  );
  return createSection('Permissions', selects);
}

function createHardwareSection({ alarm, location, torch }: DeviceControls): Widget {
  return createSection('Hardware', [
    createOutput('Location tracking', () => (location.isTracking() ? 'On' : 'Off')),
    createOutput('Alarm', () => (alarm.isPlaying() ? 'Sounding' : 'Off')),
    createOutput('Torch', () => (torch.isOn() ? 'On' : 'Off')),
  ]);
}

/** react-native-web measures the visual viewport, which must report the frame as the screen. */
function reportFrameAsViewport(): void {
  Object.defineProperties(window.visualViewport, {
    width: { configurable: true, get: () => document.body.clientWidth },
    height: { configurable: true, get: () => document.body.clientHeight },
  });
}

/** In a wide window, frames the app as a phone and shows its controls beside it. */
export function mountDevicePanel(
  controls: DeviceControls,
  airplaneMode: AirplaneModeControls,
): void {
  const sections = [
    createLocationSection(controls.location),
    createSystemSection(controls, airplaneMode),
    createPermissionSection(controls),
    createHardwareSection(controls),
    createPushSection(controls.push),
    createLinkSection(controls.links),
  ];
  const panel = createElement(
    'aside',
    { id: 'device-panel' },
    createElement('style', {}, PANEL_STYLES),
    createElement('h1', {}, 'Simulated phone'),
    ...sections.map((section) => section.element),
  );
  const wideWindow = window.matchMedia(WIDE_WINDOW_QUERY);

  function refreshSections(): void {
    if (panel.isConnected) sections.forEach((section) => section.refresh?.());
  }

  function updateVisibility(): void {
    if (wideWindow.matches) {
      document.documentElement.append(panel);
      reportFrameAsViewport();
      refreshSections();
    } else {
      panel.remove();
    }
    window.visualViewport?.dispatchEvent(new Event('resize'));
  }

  wideWindow.addEventListener('change', updateVisibility);
  updateVisibility();
  setInterval(refreshSections, REFRESH_INTERVAL_MS);
}
