import { View } from 'dripsy';
import type { ReactElement, ReactNode } from 'react';
import Svg, { Ellipse, G, Path } from 'react-native-svg';

import { colors } from '@/shared/config';
import { useLayoutSize } from '@/shared/lib';
import { Icon, PictureFrame } from '@/shared/ui';

const PICTURE_WIDTH = 132;
const PICTURE_HEIGHT = 156;
const SEPARATOR_WIDTH = 48;

const INK = '#2A2238';
const GRASS = '#BCE784';
const FUR = '#FFC59A';
const DARK_FUR = '#B9784A';
const MUZZLE = '#FFEBD6';
const TONGUE = '#FF8AC0';

const LASSO_PATH = 'M60 14C92 12 116 28 121 66C126 110 112 143 66 144C24 145 9 128 10 88C10 42 20 16 60 14Z';

function RoughDog(): ReactElement {
  return (
    <>
      <Path d="M48 102L45 116L44 130M62 106L63 118L62 128M78 106L77 120L78 132M91 101L95 114L100 125M98 82L106 74L111 66" />
      <Path
        fill={colors.paper}
        d="M33 84C33 70 46 65 58 66C70 68 84 66 94 73C104 81 100 95 90 100C76 105 60 105 46 102C37 99 32 92 33 84Z"
      />
      <Path d="M28 50L24 39M44 48L50 38" />
      <Path fill={colors.paper} d="M22 60C22 51 29 46 37 46C46 47 51 53 51 61C50 70 43 75 35 74C27 73 22 68 22 60Z" />
      <Path strokeWidth={4} d="M32 58h0.1M41 61h0.1" />
      <Path stroke={colors.paper} d={LASSO_PATH} />
      <Path stroke={colors.primary} strokeLinecap="butt" strokeDasharray={[7, 4.9]} d={LASSO_PATH} />
    </>
  );
}

function Puppy(): ReactElement {
  return (
    <>
      <Path fill={DARK_FUR} d="M90 121C106 120 114 106 110 91C105 90 103 107 90 110Z" />
      <Path
        fill={FUR}
        d="M46 76C36 90 33 112 35 124C36 130 40 132 46 132H82C88 132 92 130 93 124C95 112 92 90 82 76Z"
      />
      <Path stroke="none" fill={MUZZLE} d="M53 82C52 96 58 106 64 108C70 106 76 96 75 82Z" />
      <Path d="M49 110C48 118 49 126 50 131M64 114V131M79 110C80 118 79 126 78 131" />
      <Path fill={FUR} d="M37 56C36 38 48 29 64 29C80 29 92 38 91 56C91 74 80 83 64 83C48 83 37 74 37 56Z" />
      <Ellipse stroke="none" fill={MUZZLE} cx={64} cy={68} rx={15} ry={11} />
      <Path fill={DARK_FUR} d="M45 34C34 29 25 38 23 54C22 66 26 73 32 72C40 69 43 50 45 34Z" />
      <Path fill={DARK_FUR} d="M83 34C94 29 103 38 105 54C106 66 102 73 96 72C88 69 85 50 83 34Z" />
      <Path strokeWidth={5} d="M53 51v2.5M75 51v2.5" />
      <Path strokeWidth={2} fill={TONGUE} d="M60 71C59 81 69 81 68 71L64 68Z" />
      <Path strokeWidth={2.4} d="M55 68C58 73 63 71 64 65C65 71 70 73 73 68" />
      <Path fill={INK} d="M61 61H67L64 64Z" />
    </>
  );
}

function Picture({ scale, children }: { scale: number; children: ReactNode }): ReactElement {
  const size = { width: Math.round(PICTURE_WIDTH * scale), height: Math.round(PICTURE_HEIGHT * scale) };

  return (
    <PictureFrame matte="background" notch="card" sx={size}>
      <Svg {...size} viewBox={`0 0 ${PICTURE_WIDTH} ${PICTURE_HEIGHT}`}>
        <G fill="none" stroke={INK} strokeWidth={3} strokeLinecap="round" strokeLinejoin="round">
          <Path fill={GRASS} d="M-4 85C20 82 40 90 66 88C92 86 112 85 136 80V160H-4Z" />
          {children}
        </G>
      </Svg>
    </PictureFrame>
  );
}

/** A circled scribble and the puppy that replaces it, as large as the parent allows. */
export function BeforeAfterIllustration(): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const scale = size && Math.min(size.height / PICTURE_HEIGHT, (size.width - SEPARATOR_WIDTH) / (2 * PICTURE_WIDTH));

  return (
    <View
      aria-hidden
      onLayout={handleLayout}
      sx={{ position: 'absolute', inset: 0, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' }}
    >
      {scale !== null && (
        <>
          <Picture scale={scale}>
            <RoughDog />
          </Picture>
          <View sx={{ width: SEPARATOR_WIDTH, alignItems: 'center' }}>
            <Icon name="sparkles" color="primary" />
          </View>
          <Picture scale={scale}>
            <Puppy />
          </Picture>
        </>
      )}
    </View>
  );
}
