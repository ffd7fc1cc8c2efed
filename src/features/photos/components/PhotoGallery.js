import { router } from 'expo-router';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';

import { Icon } from '../../../components/ui/Icon';
import { Photo } from '../../../components/ui/Photo';
import { Tag } from '../../../components/ui/Tag';
import { Touchable } from '../../../components/ui/Touchable';
import { mergeClassNames } from '../../../lib/classNames';
import tokens from '../../../theme/tokens.json';

export function openPhotoViewer(photoUrls, index = 0) {
  router.push({ pathname: '/photos', params: { urls: photoUrls.join(','), index } });
}

/** Fills its parent, which is `width` wide. `renderPhoto({url, index, label})` draws one page. */
export function PhotoPager({ photoUrls, width, initialIndex = 0, renderPhoto }) {
  const { t } = useTranslation();
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const total = photoUrls.length;
  const renderItem = ({ item, index }) =>
    renderPhoto({ url: item, index, label: t('photos.numbered', { position: index + 1, total }) });
  if (total === 1) return renderItem({ item: photoUrls[0], index: 0 });
  return (
    <>
      <Carousel
        data={photoUrls}
        loop={false}
        defaultIndex={initialIndex}
        style={{ width, flex: 1 }}
        // Leaves vertical drags to the surrounding scroll view, and two fingers to zooming.
        onConfigurePanGesture={(gesture) => gesture.activeOffsetX([-10, 10]).maxPointers(1)}
        onSnapToItem={setCurrentIndex}
        renderItem={renderItem}
      />
      <View className="absolute bottom-3 right-3">
        <Tag tone="surface" label={`${Math.min(currentIndex + 1, total)} / ${total}`} />
      </View>
    </>
  );
}

export function PhotoGallery({ photoUrls, aspectRatio = 16 / 9, isFullWidth = false }) {
  const width = useWindowDimensions().width - (isFullWidth ? 0 : 2 * tokens.size.pageMargin);
  return (
    <View
      className={mergeClassNames('overflow-hidden bg-surfaceMuted', !isFullWidth && 'rounded-card')}
      style={{ height: width / aspectRatio }}
    >
      <PhotoPager
        photoUrls={photoUrls}
        width={width}
        renderPhoto={({ url, index, label }) => (
          <Touchable
            aria-label={label}
            className="flex-1 items-center justify-center"
            onPress={() => openPhotoViewer(photoUrls, index)}
          >
            <Icon icon={ImageIcon} color="textSecondary" size={40} />
            <Photo url={url} />
          </Touchable>
        )}
      />
    </View>
  );
}
