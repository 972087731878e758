import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import SearchField from '../../components/search/SearchField';
import PlaceholderView from '../../components/ui/PlaceholderView';
import StackScreen from '../../components/ui/StackScreen';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import SearchResults from './SearchResults';

export const DEBOUNCE_DELAY_MS = 250;
const MIN_SEARCH_LENGTH = 2;
const MAX_SEARCH_LENGTH = 100;

// Counts code points, as the server does: an emoji has a `length` of 2.
function isSearchable(text) {
  return [...text].length >= MIN_SEARCH_LENGTH;
}

export default function SearchScreen() {
  const { t } = useTranslation();
  const { control, setFocus, setValue } = useForm({ defaultValues: { searchText: '' } });
  const typedText = useWatch({ control, name: 'searchText' }).trim();
  const searchText = useDebouncedValue(typedText, DEBOUNCE_DELAY_MS);

  function handleClear() {
    setValue('searchText', '');
    setFocus('searchText');
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <StackScreen
        headerContent={
          <SearchField
            control={control}
            name="searchText"
            maxLength={MAX_SEARCH_LENGTH}
            onClear={handleClear}
          />
        }
      >
        {isSearchable(typedText) && isSearchable(searchText) ? (
          <SearchResults searchText={searchText} />
        ) : (
          <PlaceholderView
            icon="search-outline"
            title={t('search.hintTitle')}
            message={t('search.hintMessage', { minLength: MIN_SEARCH_LENGTH })}
          />
        )}
      </StackScreen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
