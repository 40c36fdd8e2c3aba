import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { SIGNATURE } from '@/styles/inks';
import { radius, themedStyles } from '@/styles/theme';
import { pathOf, penWidth, type Stroke } from '@/utils/drawing';
import { TraceSurface } from '../media/TraceSurface';

type Props = { strokes: Stroke[]; onChange(strokes: Stroke[]): void };

export function SignaturePad({ strokes, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const size = { width, height: (width * SIGNATURE.height) / SIGNATURE.width };
  const withTrace = (spots: Stroke['spots']): Stroke[] =>
    spots.length > 0 ? [...strokes, { color: SIGNATURE.ink, spots }] : strokes;
  return (
    <View style={styles.paper}>
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <TraceSurface
          size={size}
          label={t('deliveries.signHere')}
          onTraced={(spots) => onChange(withTrace(spots))}
        >
          {(spots) => (
            <Svg {...size}>
              {withTrace(spots).map((stroke, index) => (
                <Path
                  key={index}
                  d={pathOf(stroke, size)}
                  stroke={stroke.color}
                  strokeWidth={penWidth(size)}
                  strokeLinecap="round"
                  strokeLinejoin="round"
                  fill="none"
                />
              ))}
            </Svg>
          )}
        </TraceSurface>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  paper: {
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radius.md,
    backgroundColor: SIGNATURE.paper,
    overflow: 'hidden',
  },
}));
