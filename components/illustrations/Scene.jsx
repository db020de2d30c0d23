import { useId } from 'react';
import Svg, { Circle, ClipPath, Defs, G } from 'react-native-svg';

/** A round picture; children draw in a 300 × 300 box and are clipped to the circle. */
export default function Scene({ size = 200, skyColor, children }) {
  const clipId = useId();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 300 300">
      <Defs>
        <ClipPath id={clipId}>
          <Circle cx={150} cy={150} r={150} />
        </ClipPath>
      </Defs>
      <Circle cx={150} cy={150} r={149.5} fill={skyColor} />
      <G clipPath={`url(#${clipId})`}>{children}</G>
    </Svg>
  );
}
