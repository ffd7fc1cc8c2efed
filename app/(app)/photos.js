import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Screen, useBottomPadding } from '../../src/components/ui/Screen';
import { ScreenHeader } from '../../src/components/ui/ScreenHeader';
import { PhotoPager } from '../../src/features/photos/components/PhotoGallery';
import { ZoomablePhoto } from '../../src/features/photos/components/ZoomablePhoto';

// A link can set `urls`, and photo requests carry the token, so only media paths are accepted.
const PHOTO_URL_PATTERN = /\/media\/[0-9a-f]{32}/g;

export default function PhotoViewerScreen() {
  const { t } = useTranslation();
  const { urls, index } = useLocalSearchParams();
  const { width } = useWindowDimensions();
  const marginBottom = useBottomPadding();
  const photoUrls = String(urls).match(PHOTO_URL_PATTERN);
  if (!photoUrls) return <Redirect href="/" />;
  return (
    <Screen header={<ScreenHeader title={t('photos.photo')} />}>
      <View className="flex-1" style={{ marginBottom }}>
        <PhotoPager
          photoUrls={photoUrls}
          width={width}
          initialIndex={photoUrls[index] ? Number(index) : 0}
          renderPhoto={({ url, label }) => <ZoomablePhoto url={url} label={label} />}
        />
      </View>
    </Screen>
  );
}
