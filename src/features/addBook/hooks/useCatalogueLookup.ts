import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import { parseIsbn } from '@/domain/isbn';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { CatalogueRecord } from '@/services/catalogue';
import { searchCatalogue } from '@/services/catalogueSearch';
import { useServices } from '@/services/ServicesContext';

import { buildQueryParams, buildRecordParams } from '../newBookParams';

interface CatalogueLookup {
  isPending: boolean;
  records: CatalogueRecord[];
  /** Opens Edit Book if `query` is an ISBN or has no result. Otherwise the reader picks a record. */
  startLookup(query: string): void;
}

export function useCatalogueLookup(): CatalogueLookup {
  const services = useServices();
  const navigation = useNavigation();
  const { language } = useLocalization();
  const { mutate, isPending, data } = useMutation({
    mutationFn: (query: string) => searchCatalogue(services, query, language),
  });

  function openLookupResult([record]: CatalogueRecord[], query: string): void {
    // A late result must not replace a form that the reader has opened in the meantime.
    if (!navigation.isFocused()) return;
    if (record === undefined) {
      navigation.navigate('EditBook', { ...buildQueryParams(query), hasLookupFailed: true });
    } else if (parseIsbn(query) !== null) {
      navigation.navigate('EditBook', buildRecordParams(record));
    }
  }

  return {
    isPending,
    records: data ?? [],
    startLookup: (query) => mutate(query, { onSuccess: openLookupResult }),
  };
}
