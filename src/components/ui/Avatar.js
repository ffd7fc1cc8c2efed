import { View } from 'react-native';

import { mergeClassNames } from '../../lib/classNames';
import { getInitials } from '../../lib/text';
import tokens from '../../theme/tokens.json';
import { useTone } from '../../theme/tones';
import { AppText } from './AppText';
import { Photo } from './Photo';

const AVATAR_TONES = ['accentMuted', 'inverse', 'muted'];

function selectTone(name) {
  const checksum = [...name].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length];
}

/** The initials stay under the photo, so they show while it loads or when it cannot. */
export function Avatar({
  name,
  photoUrl,
  photoUri,
  size = tokens.size.avatar,
  tone = selectTone(name),
  className,
}) {
  const { backgroundColor, foreground } = useTone(tone);
  return (
    <View
      aria-hidden
      className={mergeClassNames(
        'items-center justify-center overflow-hidden rounded-full',
        className,
      )}
      style={{ width: size, height: size, backgroundColor }}
    >
      <AppText
        weight="bold"
        color={foreground}
        allowFontScaling={false}
        style={{ fontSize: size * 0.35, lineHeight: size * 0.6 }}
      >
        {getInitials(name)}
      </AppText>
      {Boolean(photoUrl || photoUri) && <Photo url={photoUrl} uri={photoUri} size="thumbnail" />}
    </View>
  );
}
