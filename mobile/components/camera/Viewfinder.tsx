import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDevice } from '@/context/device';
import type { PreviewProps } from '@/services/device/camera';
import { radius, space, themedStyles } from '@/styles/theme';
import { IconButton } from '../buttons/IconButton';

type Props = Pick<PreviewProps, 'ref' | 'onReady' | 'onBarcode'> & {
  /** Without one it fills the room that it has. */
  height?: number;
  /** Shown in its place if the camera is not allowed or does not start. */
  fallback: ReactNode;
};

/** The live camera, with its torch. It asks for permission when it appears. */
export function Viewfinder({ height, fallback, ...preview }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { camera } = useDevice();
  const [isUsable, setIsUsable] = useState<boolean>();
  const [hasTorch, setHasTorch] = useState(false);
  useEffect(() => {
    camera.askPermission().then(setIsUsable, () => setIsUsable(false));
  }, [camera]);

  if (isUsable === false) return fallback;
  return (
    <View style={[styles.frame, height ? { height } : styles.fill]}>
      {isUsable && (
        <camera.Preview {...preview} hasTorch={hasTorch} onFailure={() => setIsUsable(false)} />
      )}
      <View style={styles.torch}>
        <IconButton
          kind={hasTorch ? 'primary' : 'secondary'}
          icon={hasTorch ? 'flashlight-on' : 'flashlight-off'}
          label={t(hasTorch ? 'camera.torchOff' : 'camera.torchOn')}
          onPress={() => setHasTorch(!hasTorch)}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { overflow: 'hidden', borderRadius: radius.md, backgroundColor: colors.scrim },
  fill: { flex: 1 },
  torch: { position: 'absolute', top: space.sm, right: space.sm },
}));
