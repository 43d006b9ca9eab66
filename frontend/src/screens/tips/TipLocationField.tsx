import type { ReactElement } from 'react';

import { canMeasurePosition } from '../../adapters/location';
import { FieldError, NoticeBanner, ToggleRow } from '../../components/common';
import { useDevicePermissions } from '../../hooks/useDevicePermissions';
import { useAppServices } from '../../hooks/useServices';
import type { LocationFix } from '../../types/geo';
import type { TipDraft } from '../../types/tips';
import { formatDistance } from '../../utils/geo';

interface TipLocationFieldProps {
  draft: TipDraft;
  fix: LocationFix | null;
  error: string | undefined;
  disabled: boolean;
  onChange: (attachLocation: boolean) => void;
}

export function TipLocationField({
  draft: { attachLocation, originalPosition },
  fix,
  error,
  disabled,
  onChange,
}: TipLocationFieldProps): ReactElement {
  const { permissions } = useAppServices();
  const { location, locationAvailability } = useDevicePermissions();
  const isUnavailable =
    attachLocation && !originalPosition && !canMeasurePosition(locationAvailability);

  function describeLocation(): string {
    if (!attachLocation) return 'Off unless you turn it on';
    if (originalPosition) return 'Where you first wrote this tip';
    if (isUnavailable) return 'No location to attach';
    return fix ? `Found, to within ${formatDistance(fix.accuracyM)}` : 'Finding your location…';
  }

  function handleChange(isEnabled: boolean): void {
    onChange(isEnabled);
    if (isEnabled && location === 'requestable') void permissions.requestPermission('location');
  }

  return (
    <>
      <ToggleRow
        icon="place"
        title="Attach my location"
        detail={describeLocation()}
        value={attachLocation}
        disabled={disabled}
        onValueChange={handleChange}
      />
      <FieldError message={error} />
      {isUnavailable && (
        <NoticeBanner
          icon="location-off"
          message="Location is off for this app."
          action={{ label: 'Turn on', onPress: () => void permissions.enableLocation() }}
        />
      )}
    </>
  );
}
