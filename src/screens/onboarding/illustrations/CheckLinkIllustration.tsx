import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { useColors } from '../../../theme';
import { IllustrationFrame, Sparkle } from './IllustrationFrame';
import { Lettering, Panel, TextBar, WarningSign } from './shapes';

/** A message whose link, under a magnifier, turns out to have a digit in place of a letter. */
export function CheckLinkIllustration(): ReactElement {
  const { card, text, onSolid, shadow, tones } = useColors();
  return (
    <IllustrationFrame>
      <Panel x={20} y={46} width={232} height={126} />
      <Path d="M20 140v44c0 3 3 4 5 2l20-16Z" fill={card} />
      <Circle cx={51} cy={76} r={15} fill={tones.primary.tint} />
      <Circle cx={51} cy={72} r={4.5} fill={tones.primary.text} />
      <Path d="M43 84a8 6 0 0 1 16 0Z" fill={tones.primary.text} />
      <TextBar x={76} y={64} width={140} />
      <TextBar x={76} y={80} width={88} />
      <Rect x={36} y={114} width={200} height={40} rx={12} fill={tones.primary.tint} />
      <Lettering x={47} y={139} size={13} family="mono" fill={tones.primary.text}>
        myb4nk.example
      </Lettering>

      <Path
        d="M258 196l32 34"
        stroke={shadow}
        strokeWidth={18}
        strokeLinecap="round"
        transform="translate(0 6)"
      />
      <Circle cx={218} cy={158} r={60} fill={shadow} />
      <Path d="M258 194l32 34" stroke={onSolid} strokeWidth={18} strokeLinecap="round" />
      <Circle cx={218} cy={152} r={60} fill={onSolid} />
      <Circle cx={218} cy={152} r={51} fill={card} stroke={tones.primary.solid} strokeWidth={6} />
      <Rect x={196} y={133} width={23} height={38} rx={6} fill={tones.malicious.tint} />
      <Lettering x={178} y={162} size={29} family="monoBold" fill={text}>
        b
      </Lettering>
      <Lettering x={199} y={162} size={29} family="monoBold" fill={tones.malicious.text}>
        4
      </Lettering>
      <Lettering x={221} y={162} size={29} family="monoBold" fill={text}>
        nk
      </Lettering>

      <Panel x={46} y={222} width={182} height={60} />
      <Rect x={56} y={232} width={40} height={40} rx={12} fill={tones.suspicious.tint} />
      <WarningSign x={76} y={252} fill={tones.suspicious.text} markColor={tones.suspicious.tint} />
      <Lettering x={106} y={250} size={15} fill={tones.suspicious.text}>
        Suspicious
      </Lettering>
      <TextBar x={106} y={259} width={100} />
      <Sparkle x={284} y={62} />
      <Sparkle x={22} y={226} scale={0.7} />
      <Sparkle x={262} y={280} scale={0.6} />
    </IllustrationFrame>
  );
}
