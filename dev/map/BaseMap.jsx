import Svg, { G, Polygon, Polyline, Rect, Text } from 'react-native-svg';
import { fontFamilies } from '../../styles/theme';
import { COUNTY_RINGS, NEIGHBOR_RINGS, ROADS, TOWNS } from './geography';

const LIGHT_COLORS = {
  sea: '#BBDCF3',
  neighbor: '#E2E1DA',
  land: '#EDF1E4',
  border: '#C3CDBB',
  road: '#F7D596',
  label: '#52665E',
};
const DARK_COLORS = {
  sea: '#122433',
  neighbor: '#171D1B',
  land: '#1F2D27',
  border: '#3A4B43',
  road: '#5C4E2E',
  label: '#A2B5AD',
};

export default function BaseMap({ toScreenPoint, isZoomedIn, isDark }) {
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  const formatPoints = (points) =>
    points
      .map(toScreenPoint)
      .map(({ x, y }) => `${x},${y}`)
      .join(' ');

  return (
    <Svg aria-hidden width="100%" height="100%">
      <Rect width="100%" height="100%" fill={colors.sea} />
      <G fill={colors.neighbor}>
        {NEIGHBOR_RINGS.map((ring, index) => (
          <Polygon key={index} points={formatPoints(ring)} />
        ))}
      </G>
      <G fill={colors.land} stroke={colors.border} strokeLinejoin="round">
        {COUNTY_RINGS.map((ring, index) => (
          <Polygon key={index} points={formatPoints(ring)} />
        ))}
      </G>
      <G
        fill="none"
        stroke={colors.road}
        strokeWidth={isZoomedIn ? 4 : 1.5}
        strokeLinejoin="round"
        strokeLinecap="round"
      >
        {ROADS.map((road, index) => (
          <Polyline key={index} points={formatPoints(road)} />
        ))}
      </G>
      {TOWNS.filter((town) => isZoomedIn || town.isMajor).map((town) => (
        <Text
          key={town.name}
          {...toScreenPoint(town)}
          dy={14}
          textAnchor="middle"
          fontFamily={fontFamilies.bold}
          fontSize={11}
          fill={colors.label}
        >
          {town.name}
        </Text>
      ))}
    </Svg>
  );
}
