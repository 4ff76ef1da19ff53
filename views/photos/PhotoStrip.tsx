// The editor's row of photos: hold one to drag it, tap it to caption, move or remove it.
import sortBy from 'lodash/sortBy';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItem } from 'react-native-sortables';

import { AppText } from '../../components/AppText';
import { dotted } from '../../components/figureLine';
import { PhotoImage } from '../../components/PhotoImage';
import { Touchable } from '../../components/Touchable';
import { ON_PHOTO } from '../../constants/colors';
import { RADIUS, SPACE } from '../../constants/layout';
import type { DraftPhotos } from '../../hooks/useDraftPhotos';
import { useServices } from '../../hooks/useServices';
import { themedStyles } from '../../hooks/useTheme';
import type { DraftPhoto } from '../../inventory/figure';
import { PhotoDialog } from './PhotoDialog';

const SIDE = 96;

export function PhotoStrip({ photos }: { photos: DraftPhotos }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const services = useServices();
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const [openId, setOpenId] = useState<string | null>(null);
  const open = photos.list.find((photo) => photo.id === openId);

  const renderItem = useCallback<SortableGridRenderItem<DraftPhoto>>(
    ({ item, index }) => (
      <Touchable
        testID="strip-photo"
        aria-label={dotted(t('photos.numbered', { at: index + 1 }), item.caption)}
        onPress={() => setOpenId(item.id)}
        // A long press starts the drag, and so is not a tap.
        onLongPress={() => services.haptic('select')}
        delayLongPress={200}
        style={styles.tile}
      >
        <PhotoImage small path={item.filePath} />
        {!!item.caption && (
          <View style={styles.caption}>
            <AppText variant="caption" centered numberOfLines={2} color={ON_PHOTO.text}>
              {item.caption}
            </AppText>
          </View>
        )}
      </Touchable>
    ),
    [services, styles, t],
  );

  return (
    <>
      <Animated.ScrollView
        ref={scroller}
        horizontal
        keyboardShouldPersistTaps="handled"
        style={styles.strip}
      >
        <Sortable.Grid
          rows={1}
          rowHeight={SIDE}
          columnGap={SPACE.sm}
          activeItemScale={0.94}
          data={photos.list}
          renderItem={renderItem}
          scrollableRef={scroller}
          autoScrollDirection="horizontal"
          onDragEnd={({ keyToIndex }) =>
            photos.change((list) => sortBy(list, ({ id }) => keyToIndex[id]))
          }
        />
      </Animated.ScrollView>
      <AppText variant="caption" muted>
        {t('photos.stripHint')}
      </AppText>
      {open && <PhotoDialog photo={open} photos={photos} onClose={() => setOpenId(null)} />}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: { flexGrow: 0, height: SIDE },
  tile: {
    width: SIDE,
    height: SIDE,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: RADIUS.sm,
    backgroundColor: colors.well,
  },
  caption: { padding: 2, backgroundColor: ON_PHOTO.plate },
}));
