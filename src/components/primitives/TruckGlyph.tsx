import Svg, { Circle, Path } from 'react-native-svg';

/** Ionicons has no truck. This one uses its 512-unit grid and 32-unit stroke. */
export const TruckGlyph = ({ size, color }: { size: number; color: string }) => (
  <Svg
    aria-hidden
    width={size}
    height={size}
    viewBox="0 0 512 512"
    fill="none"
    stroke={color}
    strokeWidth={32}
    strokeLinecap="round"
    strokeLinejoin="round"
  >
    <Path d="M80 368H48a24 24 0 0 1-24-24V120a24 24 0 0 1 24-24h240a24 24 0 0 1 24 24v248" />
    <Path d="M312 168h100l76 104v72a24 24 0 0 1-24 24h-24M344 368H176M384 272h104" />
    <Circle cx={128} cy={376} r={48} />
    <Circle cx={392} cy={376} r={48} />
  </Svg>
);
