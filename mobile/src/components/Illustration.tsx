import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { chartColors, colors } from '@/theme/tokens';

import { ICON_SYMBOLS } from './iconSymbols';

export type IllustrationName = keyof typeof SCENES;

type IllustrationProps = { name: IllustrationName; width: number };
type Scene = { accent: string; drawing: ReactElement };

const VIEW_BOX = { width: 160, height: 120 };
const [SKY, INDIGO, TEAL, AMBER] = chartColors;
const PANEL = { fill: colors.surfaceRaised, stroke: colors.track, strokeWidth: 1.5 };
const TEXT_LINE = { stroke: colors.track, strokeWidth: 5 };

const SCENES = {
  portfolio: {
    accent: SKY,
    drawing: (
      <>
        <Rect x={28} y={26} width={100} height={66} rx={12} {...PANEL} />
        <Path d="M41 39h22" {...TEXT_LINE} />
        <Path d="M40 76l17-13 13 7 19-19 10 6 16-15v40H40z" fill={SKY} opacity={0.14} />
        <Path d="M40 76l17-13 13 7 19-19 10 6 16-15" stroke={SKY} strokeWidth={3} />
        <Circle cx={124} cy={88} r={14} fill={SKY} />
        <Path d="M124 82v12M118 88h12" stroke={colors.background} strokeWidth={3} />
      </>
    ),
  },
  chart: {
    accent: TEAL,
    drawing: (
      <>
        <Rect x={26} y={28} width={108} height={64} rx={12} {...PANEL} />
        <G strokeWidth={8} strokeLinecap="butt">
          <Path d="M59 42a18 18 0 1 1-11 33" stroke={SKY} />
          <Path d="M45.5 73a18 18 0 0 1-4-20" stroke={INDIGO} />
          <Path d="M43 50a18 18 0 0 1 13-8" stroke={TEAL} />
        </G>
        <Path d="M92 47h28M92 60h20M92 73h24" {...TEXT_LINE} />
      </>
    ),
  },
  search: {
    accent: SKY,
    drawing: (
      <>
        <Rect x={30} y={24} width={88} height={68} rx={12} {...PANEL} />
        <Path d="M44 41h44M44 57h26M44 73h22" {...TEXT_LINE} />
        <Circle
          cx={103}
          cy={70}
          r={19}
          fill={colors.primaryContainer}
          stroke={SKY}
          strokeWidth={4}
        />
        <Path d="M117 85l14 14" stroke={SKY} strokeWidth={6} />
        <Path d="M93 75l7-7 5 4 8-8" stroke={colors.text} strokeWidth={2.5} />
      </>
    ),
  },
  watchlist: {
    accent: AMBER,
    drawing: (
      <>
        <Rect x={26} y={32} width={100} height={28} rx={9} {...PANEL} />
        <Rect x={34} y={66} width={100} height={28} rx={9} {...PANEL} />
        <Path d="M38 46h22M46 80h28" {...TEXT_LINE} />
        <Path d="M76 51l8-6 6 3 10-8M96 85l8-4 6 2 12-8" stroke={colors.gain} strokeWidth={2.5} />
        <Path
          d={ICON_SYMBOLS.starFilled.path}
          transform="translate(102 10) scale(1.8)"
          fill={AMBER}
        />
      </>
    ),
  },
  chat: {
    accent: colors.coach,
    drawing: (
      <>
        <Path
          d="M78 20h44a12 12 0 0 1 12 12v14H78a13 13 0 0 1 0-26z"
          fill={colors.primaryContainer}
        />
        <Path d="M80 33h40" stroke={SKY} strokeWidth={5} />
        <Path
          d="M40 54h68a12 12 0 0 1 12 12v20a12 12 0 0 1-12 12H28V66a12 12 0 0 1 12-12z"
          {...PANEL}
        />
        <Path d="M74 69h32M74 83h22" {...TEXT_LINE} />
        <Path
          d={ICON_SYMBOLS.coach.path}
          transform="translate(35 61) scale(1.25)"
          fill={colors.coach}
        />
      </>
    ),
  },
  plan: {
    accent: colors.coach,
    drawing: (
      <>
        <Rect x={34} y={76} width={26} height={22} rx={6} {...PANEL} />
        <Rect x={66} y={64} width={26} height={34} rx={6} {...PANEL} />
        <Rect x={98} y={50} width={26} height={48} rx={6} {...PANEL} />
        <Path
          d="M46 64c8-16 22-12 30-14s12-10 24-12"
          stroke={SKY}
          strokeWidth={2.5}
          strokeDasharray="1 6"
        />
        <Circle cx={46} cy={66} r={5} fill={SKY} />
        <Path d="M111 49V18l20 8-20 8" stroke={colors.coach} strokeWidth={3} fill={colors.coach} />
      </>
    ),
  },
  people: {
    accent: INDIGO,
    drawing: (
      <>
        <Circle cx={42} cy={66} r={20} {...PANEL} />
        <Circle cx={118} cy={66} r={20} {...PANEL} />
        <Circle cx={80} cy={58} r={28} {...PANEL} />
        <Circle cx={40} cy={61} r={5} fill={INDIGO} />
        <Path d="M31 76a9 8 0 0 1 18 0z" fill={INDIGO} />
        <Circle cx={120} cy={61} r={5} fill={TEAL} />
        <Path d="M111 76a9 8 0 0 1 18 0z" fill={TEAL} />
        <Circle cx={80} cy={50} r={8} fill={SKY} />
        <Path d="M65 74a15 13 0 0 1 30 0z" fill={SKY} />
      </>
    ),
  },
  document: {
    accent: SKY,
    drawing: (
      <>
        <Rect
          x={42}
          y={26}
          width={58}
          height={74}
          rx={10}
          transform="rotate(-9 71 63)"
          {...PANEL}
        />
        <Rect x={56} y={20} width={60} height={78} rx={10} {...PANEL} />
        <Path d="M68 35h34M68 47h22" {...TEXT_LINE} />
        <Rect x={67} y={73} width={9} height={14} rx={3} fill={INDIGO} />
        <Rect x={81} y={66} width={9} height={21} rx={3} fill={TEAL} />
        <Rect x={95} y={58} width={9} height={29} rx={3} fill={SKY} />
      </>
    ),
  },
  locked: {
    accent: INDIGO,
    drawing: (
      <>
        <Path d="M63 54V41a17 17 0 0 1 34 0v13" stroke={INDIGO} strokeWidth={6} />
        <Rect x={48} y={52} width={64} height={46} rx={12} {...PANEL} />
        <Circle cx={80} cy={71} r={6} fill={INDIGO} />
        <Path d="M80 74v10" stroke={INDIGO} strokeWidth={5} />
      </>
    ),
  },
  offline: {
    accent: colors.textSecondary,
    drawing: (
      <>
        <Path d="M52 88a20 20 0 0 1-2-40 30 30 0 0 1 57-2 21 21 0 0 1 2 42z" {...PANEL} />
        <Path
          d="M63 61a24 24 0 0 1 34 0M71 69a13 13 0 0 1 18 0M80 77v.1"
          stroke={colors.textSecondary}
          strokeWidth={4}
        />
        <Path d="M62 46l36 36" stroke={AMBER} strokeWidth={4} />
      </>
    ),
  },
  error: {
    accent: colors.loss,
    drawing: (
      <>
        <Rect x={28} y={26} width={100} height={66} rx={12} {...PANEL} />
        <Path d="M41 39h22" {...TEXT_LINE} />
        <Path d="M40 76l15-13 11 6 9-10" stroke={colors.textSecondary} strokeWidth={3} />
        <Path
          d="M83 56l11 4 20-16"
          stroke={colors.textSecondary}
          strokeWidth={3}
          strokeDasharray="0.5 7"
        />
        <Circle cx={124} cy={88} r={14} fill={colors.loss} />
        <Path d="M124 81v8M124 95v.1" stroke={colors.background} strokeWidth={3.5} />
      </>
    ),
  },
} satisfies Record<string, Scene>;

export function Illustration({ name, width }: IllustrationProps): ReactElement {
  const { accent, drawing } = SCENES[name];
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * VIEW_BOX.height) / VIEW_BOX.width}
      viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
    >
      <G fill={accent}>
        <Circle cx={80} cy={60} r={54} opacity={0.08} />
        <Circle cx={16} cy={40} r={3} opacity={0.45} />
        <Circle cx={146} cy={56} r={2} opacity={0.6} />
        <Circle cx={22} cy={102} r={2} opacity={0.3} />
      </G>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {drawing}
      </G>
    </Svg>
  );
}
