import type { NativeStackScreenProps } from '@react-navigation/native-stack';

type RootParams = {
  [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name];
};

/** The props of the stack screen `Name`. The routes are declared in navigation/routes.ts. */
export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;
