import { useState } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '../../lib/classNames';
import { Screen, ScrollContent } from './Screen';

const OPAQUE_HEADER_SCROLL_OFFSET = 100;

/** Starts with a full-width `cover`. The header floats over it, and is opaque over the content. */
export function CoverScreen({ header, cover, children }) {
  const [isHeaderOpaque, setIsHeaderOpaque] = useState(false);
  return (
    <Screen>
      <View className="flex-1">
        <View
          className={mergeClassNames(
            'absolute inset-x-0 top-0 z-10',
            isHeaderOpaque ? 'bg-background' : 'bg-transparent',
          )}
        >
          {header}
        </View>
        <ScrollContent
          onScroll={({ nativeEvent }) =>
            setIsHeaderOpaque(nativeEvent.contentOffset.y > OPAQUE_HEADER_SCROLL_OFFSET)
          }
        >
          <View className="-mx-4">{cover}</View>
          {children}
        </ScrollContent>
      </View>
    </Screen>
  );
}
