import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { AddButton } from '@/components/add-button';
import { Screen } from '@/components/screen';
import { SearchField } from '@/components/search-field';

import { CatalogList } from '../components/catalog-list';

function openNewItem(): void {
  router.navigate('/edit-catalog-item');
}

export function CatalogScreen(): ReactNode {
  const [search, setSearch] = useState('');
  return (
    <Screen
      title="Catalog"
      isScrollable={false}
      actions={<AddButton label="New item" onPress={openNewItem} />}
      toolbar={<SearchField label="Search the catalog" onChangeText={setSearch} />}
    >
      <CatalogList
        search={search}
        emptyAction={{ label: 'Add your first item', onPress: openNewItem }}
        onSelect={(item) =>
          router.navigate({ pathname: '/edit-catalog-item', params: { itemId: item.id } })
        }
      />
    </Screen>
  );
}
