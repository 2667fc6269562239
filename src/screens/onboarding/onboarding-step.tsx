import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Screen } from '../shared/screen';
import { useLocalization } from '../shared/use-localization';

const STEP_NAMES = ['privacy', 'permissions', 'country', 'vehicle', 'fuelPrice'] as const;

interface OnboardingStepProps {
  name: Exclude<(typeof STEP_NAMES)[number], 'fuelPrice'>;
  onContinue(): void;
  children: ReactNode;
}

export function OnboardingStep({ name, onContinue, children }: OnboardingStepProps) {
  const { common, onboarding } = useLocalization().messages;
  return (
    <Screen
      title={onboarding[name].title}
      subtitle={onboarding.step(STEP_NAMES.indexOf(name) + 1, STEP_NAMES.length)}
      footer={<Button label={common.continue} onPress={onContinue} />}
    >
      {children}
    </Screen>
  );
}
