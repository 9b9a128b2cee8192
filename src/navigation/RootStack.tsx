import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { AddBookScreen } from '@/features/addBook/screens/AddBookScreen';
import { BackupScreen } from '@/features/backup/screens/BackupScreen';
import { BookDetailScreen } from '@/features/book/screens/BookDetailScreen';
import { EditBookScreen } from '@/features/editBook/screens/EditBookScreen';
import { ExportScreen } from '@/features/export/screens/ExportScreen';
import { FindCoversScreen } from '@/features/findCovers/screens/FindCoversScreen';
import { ImportCsvScreen } from '@/features/import/screens/ImportCsvScreen';
import { PaywallScreen } from '@/features/paywall/screens/PaywallScreen';
import { EditQuoteScreen } from '@/features/quotes/screens/EditQuoteScreen';
import { LogSessionScreen } from '@/features/sessions/screens/LogSessionScreen';
import { AppearanceScreen } from '@/features/settings/screens/AppearanceScreen';
import { LanguageScreen } from '@/features/settings/screens/LanguageScreen';
import { PrivacyScreen } from '@/features/settings/screens/PrivacyScreen';
import { YearlyReviewScreen } from '@/features/yearlyReview/screens/YearlyReviewScreen';

import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootStack(): ReactNode {
  const isMotionReduced = useReducedMotion();

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="BookDetail" component={BookDetailScreen} />
      <Stack.Screen name="YearlyReview" component={YearlyReviewScreen} />
      <Stack.Screen name="FindCovers" component={FindCoversScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen name="Appearance" component={AppearanceScreen} />
      <Stack.Screen name="Language" component={LanguageScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      {/* Not native modals, which would cover the toasts. */}
      <Stack.Group
        screenOptions={{
          animation: isMotionReduced ? 'fade' : 'slide_from_bottom',
          animationDuration: 300,
        }}
      >
        <Stack.Screen name="AddBook" component={AddBookScreen} />
        <Stack.Screen name="EditBook" component={EditBookScreen} />
        <Stack.Screen name="LogSession" component={LogSessionScreen} />
        <Stack.Screen name="EditQuote" component={EditQuoteScreen} />
        <Stack.Screen name="ImportCsv" component={ImportCsvScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
