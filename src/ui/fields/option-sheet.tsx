import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { normalizeName } from '../../domain/names';
import { EmptyState } from '../empty-state';
import { List } from '../list';
import { ListRow } from '../list-row';
import { Toolbar } from '../screen';
import { Sheet } from '../sheet';
import { useTranslator } from '../use-translator';
import { SearchField } from './search-field';

export interface Option<Key> {
  key: Key;
  title: string;
  subtitle?: string;
  value: string;
}

interface OptionSheetProps<Key> {
  title: string;
  options: readonly Option<Key>[];
  onSelect: (key: Key) => void;
  onClose: () => void;
}

/** A searchable single choice from a long list. Selecting an option also closes the sheet. */
export function OptionSheet<Key extends string | number>(props: OptionSheetProps<Key>): ReactNode {
  const { title, options, onSelect, onClose } = props;
  const t = useTranslator();
  const [searchText, setSearchText] = useState('');
  const searchKey = normalizeName(searchText);
  const matches = options.filter((option) =>
    normalizeName(`${option.title} ${option.subtitle ?? ''} ${option.value}`).includes(searchKey),
  );

  function selectOption(key: Key): void {
    onSelect(key);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose} scrolls={false}>
      <Toolbar>
        <SearchField label={t('common.search')} value={searchText} onChangeText={setSearchText} />
      </Toolbar>
      <List
        items={matches}
        getKey={(option) => option.key}
        renderItem={({ key, ...option }) => <ListRow {...option} onPress={() => selectOption(key)} />}
        empty={<EmptyState icon={SearchX} title={t('common.noMatches')} />}
      />
    </Sheet>
  );
}
