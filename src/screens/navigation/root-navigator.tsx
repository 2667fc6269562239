import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, startTransition } from 'react';
import { AccountScreen } from '../account/account-screen';
import { CloseDayScreen } from '../close-day/close-day-screen';
import { DayScreen } from '../day/day-screen';
import { ExpenseScreen } from '../expense/expense-screen';
import { FuelCityScreen } from '../fuel-price/fuel-city-screen';
import { FuelPriceScreen } from '../fuel-price/fuel-price-screen';
import { CountryStep } from '../onboarding/country-step';
import { PermissionsStep } from '../onboarding/permissions-step';
import { PrivacyScreen, PrivacyStep } from '../onboarding/privacy-screens';
import { VehicleStep } from '../onboarding/vehicle-step';
import { WelcomeScreen } from '../onboarding/welcome-screen';
import { PaywallScreen } from '../paywall/paywall-screen';
import { PlanDayScreen } from '../plan-day/plan-day-screen';
import { SessionStartScreen } from '../session-start/session-start-screen';
import { DrivingCostsScreen } from '../settings/driving-costs-screen';
import { ThresholdsScreen } from '../settings/thresholds-screen';
import { useServices } from '../shared/use-services';
import { SignInScreen } from '../sign-in/sign-in-screen';
import { WaitingOffersScreen } from '../today/waiting-offers-screen';
import { AddTripScreen } from '../trip/add-trip-screen';
import { EditTripScreen } from '../trip/edit-trip-screen';
import { TripAmountScreen } from '../trip/trip-amount-screen';
import { TripScreen } from '../trip/trip-screen';
import { VehicleScreen } from '../vehicle/vehicle-screen';
import type { StackParamList } from './routes';
import { StackRouteLayout } from './stack-route-layout';
import { TabNavigator } from './tab-navigator';
import { useNavigationTheme } from './use-navigation-theme';

const Stack = createNativeStackNavigator<StackParamList>();

interface RootNavigatorProps {
  isOnboarded: boolean;
  onStackIndexChange(index: number): void;
}

export const RootNavigator = memo(function RootNavigator({
  isOnboarded,
  onStackIndexChange,
}: RootNavigatorProps) {
  const { settings } = useServices();
  // A change of country clears only the fuel prices, so a driver who has a vehicle skips the introduction.
  const onboardingRouteName = settings.listVehicles().length > 0 ? 'OnboardingVehicle' : 'Welcome';

  return (
    // The key discards the history when onboarding ends or starts again.
    <NavigationContainer
      key={String(isOnboarded)}
      theme={useNavigationTheme()}
      documentTitle={{ enabled: false }}
      onReady={() => onStackIndexChange(0)}
      onStateChange={(state) => startTransition(() => onStackIndexChange(state?.index ?? 0))}
    >
      <Stack.Navigator
        initialRouteName={isOnboarded ? 'Tabs' : onboardingRouteName}
        screenLayout={({ children }) => <StackRouteLayout>{children}</StackRouteLayout>}
        screenOptions={{ headerShown: false }}
      >
        {isOnboarded ? (
          <Stack.Group>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="PlanDay" component={PlanDayScreen} />
            <Stack.Screen name="SessionStart" component={SessionStartScreen} />
            <Stack.Screen name="WaitingOffers" component={WaitingOffersScreen} />
            <Stack.Screen name="Day" component={DayScreen} />
            <Stack.Screen name="AddTrip" component={AddTripScreen} />
            <Stack.Screen name="Trip" component={TripScreen} />
            <Stack.Screen name="EditTrip" component={EditTripScreen} />
            <Stack.Screen name="TripAmount" component={TripAmountScreen} />
            <Stack.Screen name="Expense" component={ExpenseScreen} />
            <Stack.Screen name="CloseDay" component={CloseDayScreen} />
            <Stack.Screen name="Thresholds" component={ThresholdsScreen} />
            <Stack.Screen name="DrivingCosts" component={DrivingCostsScreen} />
            <Stack.Screen name="Vehicle" component={VehicleScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Screen name="Paywall" component={PaywallScreen} />
            <Stack.Screen name="Account" component={AccountScreen} />
          </Stack.Group>
        ) : (
          <Stack.Group>
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen name="OnboardingPrivacy" component={PrivacyStep} />
            <Stack.Screen name="OnboardingPermissions" component={PermissionsStep} />
            <Stack.Screen name="OnboardingCountry" component={CountryStep} />
            <Stack.Screen name="OnboardingVehicle" component={VehicleStep} />
          </Stack.Group>
        )}
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="FuelPrice" component={FuelPriceScreen} />
        <Stack.Screen name="FuelCity" component={FuelCityScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
});
