import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { BackupRoutes } from './routes/backup-routes';
import type { ImportRoutes } from './routes/import-routes';
import type { OfficeRoutes } from './routes/office-routes';
import type { ReportRoutes } from './routes/report-routes';
import type { SecurityRoutes } from './routes/security-routes';
import type { TradingRoutes } from './routes/trading-routes';

export type TabRoutes = Record<'Home' | 'Collect' | 'Customers' | 'Reports' | 'More', undefined>;

export type Routes = { Onboarding: undefined; Tabs: NavigatorScreenParams<TabRoutes> | undefined } & TradingRoutes &
  OfficeRoutes &
  ReportRoutes &
  ImportRoutes &
  BackupRoutes &
  SecurityRoutes;

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

/** A component for each route of one area. */
export type ScreenMap<Names extends keyof Routes> = { [Name in Names]: ComponentType<RouteProps<Name>> };

export function useAppNavigation(): NativeStackNavigationProp<Routes> {
  return useNavigation();
}
