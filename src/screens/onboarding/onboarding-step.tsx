import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Screen } from '../shared/screen';
import { useLocalization } from '../shared/use-localization';

const STEP_NAMES = ['privacy', 'permissions', 'country', 'vehicle', 'fuelPrice'] as const;

type StepName = (typeof STEP_NAMES)[number];

export function useStepLabel(name: StepName): string {
  return useLocalization().messages.onboarding.step(STEP_NAMES.indexOf(name) + 1, STEP_NAMES.length);
}

interface OnboardingStepProps {
  name: Exclude<StepName, 'vehicle' | 'fuelPrice'>;
  onContinue(): void;
  children: ReactNode;
}

export function OnboardingStep({ name, onContinue, children }: OnboardingStepProps) {
  const { common, onboarding } = useLocalization().messages;
  const stepLabel = useStepLabel(name);
  return (
    <Screen
      title={onboarding[name].title}
      subtitle={stepLabel}
      footer={<Button label={common.continue} onPress={onContinue} />}
    >
      {children}
    </Screen>
  );
}
