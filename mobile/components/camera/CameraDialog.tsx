import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../buttons/Button';
import type { Action } from '../buttons/Touchable';
import { EmptyState } from '../data/EmptyState';
import { FullDialog } from '../dialogs/FullDialog';
import { Row } from '../layout/Stack';
import type { Shutter } from '@/services/device/camera';
import { Viewfinder } from './Viewfinder';

type Props = {
  title: string;
  shutterLabel: string;
  /** What to do without the camera. */
  deniedMessage: string;
  other?: Action;
  onShot(uri: string): Promise<unknown>;
  onClose(): void;
  /** Stands above the shutter. */
  children?: ReactNode;
};

export function CameraDialog(props: Props): ReactNode {
  const { title, shutterLabel, deniedMessage, other, onShot, onClose, children } = props;
  const { t } = useTranslation();
  const shutter = useRef<Shutter>(null);
  const [isReady, setIsReady] = useState(false);

  async function shoot(): Promise<void> {
    const uri = await shutter.current?.shoot();
    if (uri) await onShot(uri);
  }

  return (
    <FullDialog
      title={title}
      onClose={onClose}
      footer={
        <>
          {children}
          <Row gap="md">
            {other && <Button flex={1} kind="secondary" {...other} />}
            <Button
              flex={2}
              icon="photo-camera"
              label={shutterLabel}
              disabled={!isReady}
              onPress={shoot}
            />
          </Row>
        </>
      }
    >
      <Viewfinder
        ref={shutter}
        onReady={() => setIsReady(true)}
        fallback={
          <EmptyState icon="no-photography" title={t('camera.denied')} message={deniedMessage} />
        }
      />
    </FullDialog>
  );
}
