import { EARTH_RADIUS_KM } from '@inlay/core/rules/geo';
import Svg, { Circle, Line, Path, Text } from 'react-native-svg';
import { colors, fonts } from '@/constants/theme';
import type { MapCircle, MapRegion } from '@/device/mapTypes';
import { getMapScale, projectCoordinates, type MapSize } from '@/utils/mapGeometry';

const KM_PER_DEGREE = (EARTH_RADIUS_KM * Math.PI) / 180;
const GRID_STEPS_KM = [0.05, 0.1, 0.2, 0.5, 1, 2, 5, 10, 20, 50, 100, 200, 500];
const MAX_GRID_STEP_KM = 1000;
const MIN_GRID_STEP_DP = 36;

function listGridOffsets(origin: number, step: number, length: number): number[] {
  return Array.from(
    { length: Math.ceil(length / step) + 1 },
    (_, index) => (origin % step) + index * step,
  );
}

interface PlottedMapBackgroundProps {
  region: MapRegion;
  /** The grid is aligned to this region's center, so that it moves with the pins. */
  initialRegion: MapRegion;
  size: MapSize;
  circle?: MapCircle;
}

/** A distance grid with a scale bar, and the search radius. */
export function PlottedMapBackground({
  region,
  initialRegion,
  size,
  circle,
}: PlottedMapBackgroundProps) {
  const dpPerKm = getMapScale(region, size).y / KM_PER_DEGREE;
  const stepKm = GRID_STEPS_KM.find((km) => km * dpPerKm >= MIN_GRID_STEP_DP) ?? MAX_GRID_STEP_KM;
  const step = stepKm * dpPerKm;
  const origin = projectCoordinates(circle ?? initialRegion, region, size);

  return (
    <Svg aria-hidden width={size.width} height={size.height}>
      {circle && (
        <Circle
          cx={origin.x}
          cy={origin.y}
          r={circle.radiusKm * dpPerKm}
          fill={colors.page}
          stroke={colors.brandMuted}
          strokeWidth={2}
        />
      )}
      {listGridOffsets(origin.x, step, size.width).map((x) => (
        <Line key={x} x1={x} x2={x} y2={size.height} stroke={colors.onBrandMuted} />
      ))}
      {listGridOffsets(origin.y, step, size.height).map((y) => (
        <Line key={y} y1={y} y2={y} x2={size.width} stroke={colors.onBrandMuted} />
      ))}
      <Path
        d={`M12 ${size.height - 18} v6 h${step} v-6`}
        fill="none"
        stroke={colors.secondary}
        strokeWidth={1.5}
      />
      <Text
        x={step + 18}
        y={size.height - 11}
        fill={colors.secondary}
        fontFamily={fonts.regular}
        fontSize={11}
      >
        {stepKm < 1 ? `${stepKm * 1000} m` : `${stepKm} km`}
      </Text>
    </Svg>
  );
}
