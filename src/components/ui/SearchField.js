import SearchIcon from 'lucide-react-native/icons/search';
import XIcon from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppTextInput } from './AppTextInput';
import { IconButton } from './Button';
import { Icon } from './Icon';

const MAX_SEARCH_LENGTH = 100;

/** `search` is the result of `useSearchText`. */
export function SearchField({ search, placeholder, autoCapitalize = 'none' }) {
  const { t } = useTranslation();
  return (
    <View className="min-h-12 flex-row items-center gap-2.5 rounded-full bg-surface pl-4 pr-1">
      <Icon icon={SearchIcon} color="textSecondary" />
      <AppTextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={search.text}
        onChangeText={search.setText}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize={autoCapitalize}
        autoCorrect={false}
        enterKeyHint="search"
      />
      {search.text !== '' && (
        <IconButton
          label={t('common.clear')}
          icon={XIcon}
          size={44}
          onPress={() => search.setText('')}
        />
      )}
    </View>
  );
}
