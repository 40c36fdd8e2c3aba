import { Canvas, Path } from '@shopify/react-native-skia';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePhotoEdits } from '@/hooks/media/usePhotoEdits';
import type { FileContent } from '@/services/core/media/heldFiles';
import { INKS, type Ink } from '@/styles/inks';
import { radius, themedStyles, TOUCH_SIZE } from '@/styles/theme';
import { flipped, pathOf, penWidth, rotated } from '@/utils/drawing';
import { Button } from '../buttons/Button';
import { IconButton } from '../buttons/IconButton';
import { Touchable } from '../buttons/Touchable';
import { QueryState } from '../data/QueryState';
import { FullDialog } from '../dialogs/FullDialog';
import { InlineConfirm } from '../dialogs/InlineConfirm';
import { Row } from '../layout/Stack';
import { TraceSurface } from './TraceSurface';
import { Fitted } from './ZoomableImage';

type Props = { uri: string; onSave(photo: FileContent): Promise<unknown>; onClose(): void };

export function PhotoEditor({ uri, onSave, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { drawing, picture, isEdited, apply, undo, render } = usePhotoEdits(uri);
  const [ink, setInk] = useState<Ink>('red');
  const [isLeaving, setIsLeaving] = useState(false);
  const [color, shown] = [INKS[ink], picture.data];

  const tools = (
    <>
      <Row>
        <InkChoice value={ink} onChange={setInk} />
        <IconButton
          kind="secondary"
          icon="rotate-right"
          label={t('photoEditor.rotate')}
          onPress={() => apply(rotated)}
        />
        <IconButton
          kind="secondary"
          icon="flip"
          label={t('photoEditor.flip')}
          onPress={() => apply(flipped)}
        />
      </Row>
      <Button
        label={t('photoEditor.save')}
        disabled={!isEdited || !shown}
        onPress={async () => shown && onSave(await render(shown))}
      />
    </>
  );
  const question = (
    <InlineConfirm
      question={t('common.unsavedTitle')}
      action={{ label: t('common.discard'), onPress: onClose }}
      onCancel={() => setIsLeaving(false)}
    />
  );

  return (
    <FullDialog
      title={t('photoEditor.title')}
      onClose={isEdited ? () => setIsLeaving(true) : onClose}
      actions={
        <IconButton icon="undo" label={t('photoEditor.undo')} disabled={!isEdited} onPress={undo} />
      }
      footer={isLeaving ? question : tools}
    >
      {shown ? (
        <Fitted key={shown.uri} uri={shown.uri}>
          {(size) => (
            <TraceSurface
              uri={shown.uri}
              size={size}
              label={t('photoEditor.canvas')}
              onTraced={(spots) =>
                apply((last) => ({ ...last, strokes: [...last.strokes, { color, spots }] }))
              }
            >
              {(spots) => (
                <View style={StyleSheet.absoluteFill}>
                  <Canvas style={size}>
                    {[...drawing.strokes, ...(spots.length > 0 ? [{ color, spots }] : [])].map(
                      (stroke, index) => (
                        <Path
                          key={index}
                          path={pathOf(stroke, size)}
                          color={stroke.color}
                          style="stroke"
                          strokeCap="round"
                          strokeJoin="round"
                          strokeWidth={penWidth(size)}
                        />
                      ),
                    )}
                  </Canvas>
                </View>
              )}
            </TraceSurface>
          )}
        </Fitted>
      ) : (
        <QueryState query={picture} />
      )}
    </FullDialog>
  );
}

function InkChoice({ value, onChange }: { value: Ink; onChange(ink: Ink): void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="xs" flex={1}>
      {(Object.keys(INKS) as Ink[]).map((ink) => (
        <Touchable
          key={ink}
          role="radio"
          aria-label={t(`photoEditor.inks.${ink}`)}
          aria-checked={ink === value}
          onPress={() => onChange(ink)}
          style={[styles.ring, ink === value && styles.chosen]}
        >
          <View style={[styles.swatch, { backgroundColor: INKS[ink] }]} />
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  ring: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    padding: 3,
    borderWidth: 3,
    borderColor: colors.surface,
    borderRadius: radius.round,
  },
  chosen: { borderColor: colors.accent },
  swatch: { flex: 1, borderWidth: 1, borderColor: colors.fieldBorder, borderRadius: radius.round },
}));
