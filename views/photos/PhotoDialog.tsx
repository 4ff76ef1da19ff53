// Captions, moves or removes one of the editor's photos.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Dialog } from '../../components/Dialog';
import { PhotoImage } from '../../components/PhotoImage';
import { Row } from '../../components/Stack';
import { Suggestions } from '../../components/Suggestions';
import { TextField } from '../../components/TextField';
import { RADIUS } from '../../constants/layout';
import type { DraftPhotos } from '../../hooks/useDraftPhotos';
import { useProblemText } from '../../hooks/useProblemText';
import type { DraftPhoto } from '../../inventory/figure';
import { captionSchema } from '../../inventory/schema';
import { cleanText, LIMITS } from '../../inventory/text';

const SUGGESTIONS = ['front', 'back', 'side', 'bottom', 'loose', 'damage'] as const;

interface Props {
  photo: DraftPhoto;
  photos: DraftPhotos;
  onClose: () => void;
}

export function PhotoDialog({ photo, photos, onClose }: Props) {
  const { t } = useTranslation();
  const problemText = useProblemText();
  const [tooLong, setTooLong] = useState(false);
  const index = photos.list.indexOf(photo);
  const without = (list: DraftPhoto[]) => list.filter(({ id }) => id !== photo.id);
  const place = (at: number, placed = photo) =>
    photos.change((list) => without(list).toSpliced(at, 0, placed));

  function setCaption(text: string) {
    const caption = captionSchema.safeParse(cleanText(text) || null);
    setTooLong(!caption.success);
    if (caption.success) place(index, { ...photo, caption: caption.data });
  }

  return (
    <Dialog
      title={t('photos.position', { at: index + 1, total: photos.list.length })}
      onClose={onClose}
    >
      <Row spread>
        <Button
          look="quiet"
          iconOnly
          icon="arrow-back"
          label={t('photos.moveEarlier')}
          disabled={index === 0}
          onPress={() => place(index - 1)}
        />
        <View style={styles.preview}>
          <PhotoImage small path={photo.filePath} />
        </View>
        <Button
          look="quiet"
          iconOnly
          icon="arrow-forward"
          label={t('photos.moveLater')}
          disabled={index === photos.list.length - 1}
          onPress={() => place(index + 1)}
        />
      </Row>
      <TextField
        label={t('photos.caption')}
        defaultValue={photo.caption ?? ''}
        onChangeText={setCaption}
        error={tooLong ? problemText('tooLong', LIMITS.caption) : null}
      />
      <Suggestions
        texts={SUGGESTIONS.map((suggestion) => t(`photos.suggestion.${suggestion}`))}
        current={photo.caption}
        onPick={(caption) => {
          setCaption(caption);
          onClose();
        }}
      />
      <ButtonRow>
        <Button
          look="softDanger"
          label={t('photos.remove')}
          onPress={() => {
            photos.change(without);
            onClose();
          }}
        />
        <Button look="primary" label={t('common.done')} disabled={tooLong} onPress={onClose} />
      </ButtonRow>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  preview: { width: 120, height: 120, overflow: 'hidden', borderRadius: RADIUS.md },
});
