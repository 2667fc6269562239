import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { LocalDate } from '../../domain/local-date';
import type { FuelType, VehicleType } from '../../domain/vehicle';

export type TabParamList = {
  Today: undefined;
  History: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Welcome: undefined;
  OnboardingPrivacy: undefined;
  OnboardingPermissions: undefined;
  OnboardingCountry: undefined;
  OnboardingVehicle: undefined;

  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  PlanDay: { date: LocalDate };
  SessionStart: undefined;
  WaitingOffers: undefined;

  AddTrip: { date: LocalDate };
  Trip: { id: string };
  EditTrip: { id: string };
  TripAmount: { id: string; field: 'finalFare' | 'tip' };
  Expense: { id?: string; date?: LocalDate };
  CloseDay: { date: LocalDate };
  Day: { date: LocalDate };

  Vehicle: { type: VehicleType };
  FuelPrice: { fuelType: FuelType; isOnboardingStep?: boolean };
  FuelCity: undefined;
  Thresholds: undefined;
  DrivingCosts: undefined;
  Privacy: undefined;

  SignIn: undefined;
  Paywall: undefined;
  Account: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<StackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
