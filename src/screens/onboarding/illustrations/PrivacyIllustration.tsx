import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { useColors } from '../../../theme';
import { IllustrationFrame, Sparkle } from './IllustrationFrame';
import { Panel, TextBar } from './shapes';

const HISTORY_ROWS = [
  { y: 190, tone: 'safe', barWidth: 62 },
  { y: 220, tone: 'suspicious', barWidth: 48 },
  { y: 250, tone: 'safe', barWidth: 70 },
] as const;

const CLOUD_PATH = 'M-8 9a6.5 6.5 0 0 1-1-13 9 9 0 0 1 17-1 7 7 0 0 1 0 14Z';
const EYE_PATH = 'M-15 0Q0-18 15 0 0 18-15 0ZM-3.5 0a3.5 3.5 0 1 0 7 0 3.5 3.5 0 1 0-7 0';
const PERSON_PATH = 'M-5.5-6a5.5 5.5 0 1 0 11 0 5.5 5.5 0 1 0-11 0M-11 12a11 8 0 0 1 22 0Z';

/** A locked phone that holds the history, beside a crossed-out cloud, eye and account. */
export function PrivacyIllustration(): ReactElement {
  const { card, border, onSolid, shadow, tones } = useColors();
  return (
    <IllustrationFrame>
      <Rect x={86} y={26} width={148} height={276} rx={28} fill={shadow} />
      <Rect x={86} y={20} width={148} height={276} rx={28} fill={onSolid} />
      <Rect x={92} y={26} width={136} height={264} rx={22} fill={card} stroke={border} strokeWidth={1.5} />
      <Rect x={142} y={35} width={36} height={8} rx={4} fill={border} />
      <Circle cx={160} cy={114} r={50} fill={tones.primary.tint} />
      <Path d="M146 108V97a14 14 0 0 1 28 0v11" stroke={tones.primary.text} strokeWidth={7} fill="none" />
      <Rect x={134} y={105} width={52} height={42} rx={11} fill={tones.primary.text} />
      <Circle cx={160} cy={122} r={5.5} fill={tones.primary.tint} />
      <Rect x={157.5} y={122} width={5} height={14} rx={2.5} fill={tones.primary.tint} />
      {HISTORY_ROWS.map(({ y, tone, barWidth }) => (
        <G key={y}>
          <Rect x={108} y={y - 7} width={22} height={22} rx={7} fill={tones[tone].tint} />
          <Circle cx={119} cy={y + 4} r={4.5} fill={tones[tone].text} />
          <TextBar x={139} y={y} width={barWidth} />
        </G>
      ))}
      <CrossedOutTile x={44} y={98} angle={-8} path={CLOUD_PATH} />
      <CrossedOutTile x={276} y={150} angle={8} path={EYE_PATH} />
      <CrossedOutTile x={46} y={220} angle={6} path={PERSON_PATH} />
      <Sparkle x={270} y={62} />
      <Sparkle x={266} y={248} scale={0.65} />
    </IllustrationFrame>
  );
}

function CrossedOutTile({
  x,
  y,
  angle,
  path,
}: {
  x: number;
  y: number;
  angle: number;
  path: string;
}): ReactElement {
  const { card, secondaryText, tones } = useColors();
  return (
    <G transform={`translate(${x} ${y}) rotate(${angle})`} strokeLinecap="round" strokeLinejoin="round">
      <Panel x={-28} y={-28} width={56} height={56} />
      <Path d={path} stroke={secondaryText} strokeWidth={2.5} fill="none" />
      <Path d="M-14-14 14 14" stroke={card} strokeWidth={7} />
      <Path d="M-14-14 14 14" stroke={tones.malicious.text} strokeWidth={3} />
    </G>
  );
}
