import type { PathProps } from 'react-native-svg';

import { type Camera, toScreenOffset } from '../geometry/camera';
import type { Vector } from '../geometry/projection';
import type { ShapeStyle } from '../mapStyles';

/** Returns SVG path data through `positions`, in pixels from the centre of the viewport. */
export function formatPathData(positions: readonly Vector[], camera: Camera): string {
  return positions
    .map((position, index) => {
      const { x, y } = toScreenOffset(camera, position);
      return `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`;
    })
    .join('');
}

export function toSvgProps(style: ShapeStyle): Omit<PathProps, 'd'> {
  return {
    fill: style.fillColor,
    stroke: style.strokeColor,
    strokeWidth: style.strokeWidth,
    strokeDasharray: style.lineDashPattern,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  };
}
