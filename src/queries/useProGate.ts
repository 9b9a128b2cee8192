import { useNavigation } from '@react-navigation/native';

import { countRows } from '@/database/rowCounts';
import { canUseFeature, type ProFeature } from '@/domain/entitlement';
import { useStores } from '@/stores/stores';
import { useIsPro } from '@/stores/useIsPro';

import { useDatabaseQuery } from './useDatabaseQuery';

interface ProGate {
  isLocked: boolean;
  /** Runs `action` now if the feature is unlocked, and otherwise behaves like `openPaywall`. */
  runWhenUnlocked(action: () => void): void;
  /** Opens the Paywall, and runs `action` if the reader subscribes there. */
  openPaywall(action?: () => void): void;
}

export function useProGate(feature: ProFeature): ProGate {
  const navigation = useNavigation();
  const { paywall } = useStores();
  const isPro = useIsPro();
  const bookCountQuery = useDatabaseQuery(['bookCount'], (database) =>
    countRows(database, 'books'),
  );
  const isLocked = !canUseFeature(feature, { isPro, bookCount: bookCountQuery.data ?? 0 });

  function openPaywall(action?: () => void): void {
    paywall.setState({ pendingAction: action ?? null });
    navigation.navigate('Paywall');
  }

  return {
    isLocked,
    openPaywall,
    runWhenUnlocked: (action) => (isLocked ? openPaywall(action) : action()),
  };
}
