import { Circle, Path, Rect } from 'react-native-svg';
import LogoMark from './LogoMark';
import { usePalette } from './palette';
import Scene from './Scene';
import Spruce from './Spruce';

export default function BoxIllustration({ size }) {
  const palette = usePalette();
  return (
    <Scene size={size} skyColor={palette.greenSky}>
      <Circle cx={216} cy={76} r={28} fill={palette.sun} />
      <Path d="M0 226q150-40 300 0v74H0z" fill={palette.meadow} />
      <Spruce x={52} y={230} height={116} color={palette.grass} />
      <Spruce x={262} y={226} height={66} color={palette.spruce} />
      <Path d="M98 156l-22-32h54l20 32zM224 156l22-32h-54l-20 32z" fill={palette.copper} />
      <Rect x={98} y={152} width={126} height={94} rx={6} fill={palette.cardboard} />
      <LogoMark
        transform="translate(133 170) scale(1.16)"
        treeColor={palette.paper}
        circuitColor={palette.copper}
      />
    </Scene>
  );
}
