import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { mergeClassNames } from '../../lib/classNames';
import { RowGroup } from './ListRow';

const LINE_WIDTHS = ['60%', '50%', '70%', '52%', '64%', '56%'];

export function SkeletonBlock({ className, style }) {
  return (
    <View className={mergeClassNames('rounded-full bg-surfaceMuted', className)} style={style} />
  );
}

export function SkeletonContainer({ children }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-3">
      {children}
    </View>
  );
}

function SkeletonRows({ rowCount }) {
  return (
    <RowGroup>
      {LINE_WIDTHS.slice(0, rowCount).map((width) => (
        <View key={width} className="flex-row items-center gap-3.5 px-4 py-4">
          <SkeletonBlock className="h-[46px] w-[46px]" />
          <View className="flex-1 gap-2.5">
            <SkeletonBlock className="h-3.5" style={{ width }} />
            <SkeletonBlock className="h-3 w-2/5" />
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

export function ListSkeleton({ rowCount }) {
  return (
    <SkeletonContainer>
      <SkeletonRows rowCount={rowCount} />
    </SkeletonContainer>
  );
}

export function DetailSkeleton({ hasCover }) {
  return (
    <SkeletonContainer>
      <View className={mergeClassNames('gap-3 pb-2', !hasCover && 'items-center')}>
        <SkeletonBlock className={hasCover ? 'h-44 rounded-card' : 'h-[104px] w-[104px]'} />
        <SkeletonBlock className="h-6 w-1/2" />
        <SkeletonBlock className="h-3.5 w-2/3" />
      </View>
      <SkeletonRows rowCount={3} />
    </SkeletonContainer>
  );
}
