import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { useColors } from '../../../theme';
import { IllustrationFrame, Sparkle } from './IllustrationFrame';
import { Lettering, Panel, TextBar, WarningSign } from './shapes';

const SHIELD_PATH = 'M0-70C18-56 38-50 58-48V-2C58 36 34 60 0 72-34 60-58 36-58-2V-48C-38-50-18-56 0-70Z';

/** Notifications arrive above the shield, and a warning about one of them comes out below it. */
export function ShieldIllustration(): ReactElement {
  const { text, onSolid, solidTrack, shadow, tones } = useColors();
  return (
    <IllustrationFrame>
      <Rect x={70} y={14} width={180} height={50} rx={16} fill={solidTrack} />
      <Panel x={50} y={26} width={220} height={58} />
      <Circle cx={79} cy={55} r={17} fill={tones.safe.tint} />
      <Path
        d="M74 47h10a4 4 0 0 1 4 4v6a4 4 0 0 1-4 4h-6l-5 4v-4a4 4 0 0 1-3-4v-6a4 4 0 0 1 4-4Z"
        fill={tones.safe.text}
      />
      <TextBar x={106} y={43} width={138} />
      <TextBar x={106} y={59} width={40} />
      <TextBar x={152} y={59} width={74} fill={tones.primary.text} />

      <G transform="translate(160 162) scale(0.88)" strokeLinecap="round" strokeLinejoin="round">
        <Path
          d="M-80-30a86 86 0 0 0 0 60M80-30a86 86 0 0 1 0 60"
          stroke={onSolid}
          strokeWidth={5}
          fill="none"
          opacity={0.55}
        />
        <Path
          d="M-99-20a104 104 0 0 0 0 40M99-20a104 104 0 0 1 0 40"
          stroke={onSolid}
          strokeWidth={5}
          fill="none"
          opacity={0.25}
        />
        <Path d={SHIELD_PATH} transform="translate(0 6)" fill={shadow} />
        <Path d={SHIELD_PATH} fill={onSolid} stroke={onSolid} strokeWidth={4} />
        <Path d={SHIELD_PATH} transform="scale(0.82)" fill={tones.primary.solid} />
        <Path
          d="M0-70C18-56 38-50 58-48V-2C58 36 34 60 0 72Z"
          transform="scale(0.82)"
          fill={shadow}
          opacity={0.6}
        />
        <Path d="M-21 0l15 15 28-31" stroke={onSolid} strokeWidth={10} fill="none" />
      </G>

      <Panel x={30} y={240} width={260} height={64} />
      <Rect x={42} y={252} width={40} height={40} rx={12} fill={tones.malicious.tint} />
      <WarningSign x={62} y={272} fill={tones.malicious.text} markColor={tones.malicious.tint} />
      <Lettering x={93} y={269} size={14} fill={text}>
        Suspicious link found
      </Lettering>
      <TextBar x={93} y={279} width={172} />
      <Sparkle x={26} y={108} />
      <Sparkle x={294} y={118} scale={0.65} />
    </IllustrationFrame>
  );
}
