import { useId, type JSX } from 'react';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import { lightPalette } from '../theme/palettes';

const EAR_OUTLINE =
  'M29 43a22 22 0 1 1 41 11c-3.5 6-9 8.5-11 16-2 8-8 11-14 10-4.5-.8-7.5-3.5-9-7';

export function OtologLogo({ size }: { size: number }): JSX.Element {
  const gradientId = useId();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor="#FFA463" />
          <Stop offset="1" stopColor="#F07A30" />
        </LinearGradient>
      </Defs>
      <Rect width="100" height="100" rx="26" fill={`url(#${gradientId})`} />
      <Path
        d={EAR_OUTLINE}
        fill="none"
        stroke={lightPalette.text}
        strokeWidth="7"
        strokeLinecap="round"
      />
      <Circle cx="51" cy="43" r="9.5" fill={lightPalette.surface} />
      <Circle cx="51" cy="43" r="4.2" fill={lightPalette.text} />
    </Svg>
  );
}
